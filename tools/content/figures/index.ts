import type { Figure } from "@/catalog/figure";
import { layoutFaults } from "./drawn";
import { valueFaults } from "./value-faults";

export { figureTexts } from "./drawn";
export { parseFigure } from "./parse";
export { figureValues } from "./values";

/** Everything that would mislead a student or be hard to read, as messages for the author. */
export const figureFaults = (figure: Figure): string[] => [...new Set([...valueFaults(figure), ...layoutFaults(figure)])];
