import { getDevOptions, setDevOptions } from "./dev-options";

let offsetMs = getDevOptions().clockOffsetMs;

export const getDevTime = (): number => Date.now() + offsetMs;

/** Null resets the clock. */
export function moveClock(deltaMs: number | null): void {
  offsetMs = deltaMs === null ? 0 : offsetMs + deltaMs;
  setDevOptions({ clockOffsetMs: offsetMs });
}
