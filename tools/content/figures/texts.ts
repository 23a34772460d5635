import type { Figure } from "@/catalog/figure";
import { isPrinted } from "@/components/figures/named-points";
import { solidMeasures } from "./values";

function typedTexts(figure: Figure): (string | undefined)[] {
  switch (figure.kind) {
    case "number-line":
      return [...(figure.labels ?? []).map(({ label }) => label), ...Object.keys(figure.points ?? {})];
    case "grid":
    case "geometry":
      return [
        ...Object.keys(figure.points).filter(isPrinted),
        ...figure.draw.map((shape) => ("name" in shape ? shape.name : undefined)),
        ...[figure.sides, figure.angles, figure.labels, figure.text].flatMap((field) => Object.values(field ?? {})),
      ];
    case "solid":
      return Object.values(solidMeasures(figure)).map((measure) => measure?.label);
    case "venn":
      return [...figure.sets, ...Object.values(figure.regions)];
    case "bar":
    case "line":
      return [figure.title, figure.xLabel, figure.yLabel, ...figure.categories, ...(figure.series ?? [])];
    case "pie":
      return [figure.title, ...figure.categories, ...(figure.values ?? []).map(({ label }) => label)];
  }
}

export const figureTexts = (figure: Figure): string[] => typedTexts(figure).flatMap((text) => text ?? []);
