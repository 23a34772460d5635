import { shareRight, type Accuracy } from "@/rules/accuracy";

export const formatInteger = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

/** "1 day", "56 days". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

export const formatAccuracy = (accuracy: Accuracy): string =>
  accuracy.answered > 0 ? `${Math.round(100 * shareRight(accuracy))}%` : "–";

export const joinWithDots = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");
