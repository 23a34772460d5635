/** The pencil looks the same in both themes. */
export const pencilColors = {
  outline: "#18213A",
  barrel: "#FFCE3D",
  barrelShade: "#F5AE1B",
  wood: "#FBE3BE",
  lead: "#454F6B",
  ferrule: "#DAE1EE",
  eraser: "#FF8FA3",
  limb: "#E89B0C",
  white: "#FFFFFF",
  prop: "#2563F0",
  spark: "#1FC8D6",
} as const;
