export { parseFigure } from "./parse";
export { figureTexts } from "./texts";
export { valueFaults as figureFaults } from "./value-faults";
export { figureValues } from "./values";
