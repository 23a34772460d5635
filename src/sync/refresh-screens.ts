import { command } from "@/study/study";

/** Sync writes quietly, and calls this once when something that screens show has changed. */
export const refreshScreens = command(async () => {});
