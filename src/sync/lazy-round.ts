/** Keeps zod and the merge out of start-up. */
export const loadRound = (): typeof import("./round") => require("./round");
