export * from "./breakpoints";
export * from "./palette";
export * from "./scales";
export * from "./type";
export * from "./text-scale";
