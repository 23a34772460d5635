import type { Figure } from "@/catalog/figure";
import { boxAt, centerOf, sizeOf } from "@/components/figures/boxes";
import { layOutFigure } from "@/components/figures/layouts";
import { boundsOf, CANVAS, labelsIn, type LabelMark, type Mark } from "@/components/figures/marks";
import { fitsCanvas, overlapsIn } from "@/components/figures/placement";

/** Every string that is drawn, axis numbers included. */
export const figureTexts = (figure: Figure): string[] => labelsIn(layOutFigure(figure)).map(({ lettering }) => lettering.text);

const nameOf = (mark: Mark) => (mark.kind === "label" ? `label "${mark.lettering.text}"` : mark.kind === "dot" ? "a dot" : "a line");

function canvasFaults(marks: Mark[]): string[] {
  if (fitsCanvas(marks)) return [];
  const bounds = boundsOf(marks);
  const canvas = boxAt(centerOf(bounds), CANVAS);
  const leaves = ({ box }: LabelMark) => box.left < canvas.left || box.right > canvas.right || box.bottom < canvas.bottom || box.top > canvas.top;
  const cause = `the figure is too ${Math.round(sizeOf(bounds).width) > CANVAS.width ? "wide" : "tall"}`;
  const strays = labelsIn(marks).filter(leaves);
  return strays.length > 0 ? strays.map((mark) => `${nameOf(mark)} leaves the canvas: ${cause}`) : [cause];
}

/** What is still wrong after the app's own layout has done its best. */
export function layoutFaults(figure: Figure): string[] {
  const marks = layOutFigure(figure);
  return [...overlapsIn(marks).map(([mark, other]) => `${nameOf(mark)} overlaps ${nameOf(other)}`), ...canvasFaults(marks)];
}
