// Deferred so that zod and the merge code are not evaluated at start-up.

export const loadCycleModule = (): typeof import("./cycle") => require("./cycle");

export const loadErasureModule = (): typeof import("./erasure") => require("./erasure");
