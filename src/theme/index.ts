export * from "./breakpoints";
export * from "./color-style";
export * from "./palette";
export * from "./scales";
export * from "./text-scale";
export * from "./type";
