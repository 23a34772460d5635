import { endsOf, locate, namesIn, type NamedPoints } from "@/components/figures/named-points";
import { crossing, polar, type Vector } from "@/components/figures/vector";
import { labelValue, numberIn } from "./numbers";

/** Turns what an author typed, where every scalar is still a string, into a field of the compiled figure. */
type Reader = (typed: unknown) => unknown;

export const isMap = (typed: unknown): typed is Record<string, unknown> =>
  typeof typed === "object" && typed !== null && !Array.isArray(typed);

/** Puts the field's name in front of any error from reading it. */
export function inField<Result>(field: string, read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    throw new Error(`${field}: ${(cause as Error).message}`, { cause });
  }
}

function refuse(typed: unknown, wanted: string): never {
  throw new Error(`expected ${wanted}, not ${JSON.stringify(typed)}`);
}

const number = (typed: unknown) =>
  (typeof typed === "string" ? numberIn(typed) : undefined) ?? refuse(typed, "a number");

const flag: Reader = (typed) => (typed === "true" || typed === "false" ? typed === "true" : refuse(typed, "true or false"));

const list =
  (read: Reader): Reader =>
  (typed) =>
    Array.isArray(typed) ? typed.map(read) : refuse(typed, "a list in [ ]");

const map = (read: (typed: unknown, key: string) => unknown) => (typed: unknown) =>
  isMap(typed)
    ? Object.fromEntries(Object.entries(typed).map(([key, value]) => [key, inField(key, () => read(value, key))]))
    : refuse(typed, "name: value pairs");

const measure: Reader = (typed) => {
  if (Array.isArray(typed) && typed.length === 1) return { value: number(typed[0]) };
  if (Array.isArray(typed) && typed.length === 2) return { value: number(typed[0]), label: typed[1] };
  const value = typeof typed === "string" ? labelValue(typed) : undefined;
  return { value: value ?? refuse(typed, "a number with its unit, [value, label] or [value]"), label: typed };
};

function position(typed: unknown, known: NamedPoints): Vector {
  const parts = Array.isArray(typed) ? typed.map(String) : [];
  const [first = "", second = "", third = "", fourth] = parts;
  const meet = (...ends: Parameters<typeof crossing>) => crossing(...ends) ?? refuse(typed, "lines that cross");
  const aim = (name: string, degrees: unknown) =>
    [locate(known, name), polar(locate(known, name), 1, number(degrees))] as const;

  if (parts.length === 2 && namesIn(first).length === 2) return meet(...endsOf(known, first), ...endsOf(known, second));
  if (parts.length === 2) return [number(first), number(second)];
  if (parts.length === 3) return polar(locate(known, first), number(second), number(third));
  if (parts.length === 4) return meet(...aim(first, second), ...aim(third, fourth));
  return refuse(typed, "[x, y], [A, distance, degrees], [A, degrees, B, degrees] or [AB, CD]");
}

const points: Reader = (typed) => {
  const known: NamedPoints = {};
  // Rounding drops the noise of sines and cosines, so that [O, 5, 90] is exactly (0, 5).
  const tidy = (value: number) => Number(value.toFixed(12)) + 0;
  return map((value, name) => {
    const [x, y] = position(value, known);
    return (known[name] = [tidy(x), tidy(y)]);
  })(typed);
};

const SHAPE = /^(?:(dashed|shaded|cut) )?(?:(segment|ray|line|polygon|circle|sector|arc|parabola) )?(.+?)(?: named (.+))?$/;

const shape: Reader = (typed) => {
  const [, style, type, rest = "", name] = SHAPE.exec(typeof typed === "string" ? typed : "") ?? [];
  const extras = { ...(style && { style }), ...(name && { name }) };
  const words = rest.split(" ");
  if (type === "circle" && words.length === 2) return { type, center: words[0], radius: number(words[1]), ...extras };
  if (type === "parabola" && words.length === 3) {
    const [a, b, c] = words.map(number);
    return { type, a, b, c, ...extras };
  }
  if (!rest || words.length > 1 || type === "circle" || type === "parabola") {
    return refuse(typed, "a shape such as ABC, dashed AB, ray AB, shaded circle O 5 or parabola 1 0 -4");
  }
  return { type: type ?? (namesIn(rest).length > 2 ? "polygon" : "segment"), through: rest, ...extras };
};

const numbers = list(number);
const series: Reader = (typed) => list(numbers)(Array.isArray(typed) && Array.isArray(typed[0]) ? typed : [typed]);

const axis = { range: numbers, step: number };
const plane = { points, draw: list(shape) };
const chart = { ...axis, values: series, showValues: flag };

const READERS: Record<string, Record<string, Reader>> = {
  "number-line": { ...axis, labels: list(measure), points: map(number), intervals: list(map(number)), dots: numbers, open: numbers },
  grid: { ...plane, x: numbers, y: numbers, step: number },
  geometry: { ...plane, unitGrid: flag },
  solid: {
    length: measure,
    width: measure,
    height: measure,
    base: measure,
    radius: measure,
    diameter: measure,
    isosceles: flag,
    stacks: list(numbers),
  },
  bar: chart,
  line: chart,
  pie: { values: list(measure), spinner: flag },
};

/** Fields without a reader pass through as typed, for the schema to accept or reject. */
export function expandShorthand(typed: Record<string, unknown>): unknown {
  const readers: Record<string, Reader> = { toScale: flag, ...READERS[String(typed.kind)] };
  return map((value, field) => readers[field]?.(value) ?? value)(typed);
}
