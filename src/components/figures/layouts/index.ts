import type { Figure } from "@/catalog/figure";
import type { Mark } from "../marks";
import { layOutChart } from "./chart";
import { layOutNumberLine } from "./number-line";
import { layOutPie } from "./pie";
import { layOutGeometry, layOutGrid } from "./plane";
import { layOutSolid } from "./solid";
import { layOutVenn } from "./venn";

/** A figure's marks, from back to front. The app draws them and the content check inspects them. */
export function layOutFigure(figure: Figure): Mark[] {
  switch (figure.kind) {
    case "number-line":
      return layOutNumberLine(figure);
    case "grid":
      return layOutGrid(figure);
    case "geometry":
      return layOutGeometry(figure);
    case "solid":
      return layOutSolid(figure);
    case "venn":
      return layOutVenn(figure);
    case "bar":
    case "line":
      return layOutChart(figure);
    case "pie":
      return layOutPie(figure);
  }
}
