import { all, create, type FactoryFunctionMap } from "mathjs";

// 64-digit decimals keep money exact and, unlike fractions, can also hold roots and π.
const math = create(all as FactoryFunctionMap, { number: "BigNumber", precision: 64, relTol: 1e-40, absTol: 1e-45 });

const VARIABLES = [..."abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ", "circle", "triangle"];

export type Sample = (variableAt: number) => number;

/** Unrelated values for every letter: two expressions that agree on all three are the same. */
export const ALGEBRA_SAMPLES: Sample[] = [3, 7, 11].map((step) => (at) => (137 + (((at + 1) ** 2 * step * 29) % 701)) / 100);

/** For inequalities: each boundary, a point just to either side of it, and far away. */
export const boundarySamples = (boundaries: number[]): Sample[] =>
  [...new Set([0, 1e4, ...boundaries].map(Math.abs))]
    .flatMap((size) => [size, -size])
    .flatMap((value) => [value - 0.01, value, value + 0.01])
    .map((value) => () => Number(value.toFixed(6)));

/** The value of the source's last statement at each sample. */
export function evaluate(source: string, samples: Sample[]): unknown[] {
  const program = math.compile(source);
  const names = new Set(source.match(/[a-z_]\w*/gi));
  return samples.map((sample) => {
    const scope = new Map(VARIABLES.flatMap((name, at) => (names.has(name) ? [[name, math.bignumber(sample(at))] as const] : [])));
    const result: unknown = program.evaluate(scope);
    const value: unknown = math.isResultSet(result) ? result.entries.at(-1) : result;
    return math.isMatrix(value) ? value.toArray() : value;
  });
}

const isNumeric = (value: unknown) => math.isBigNumber(value) || typeof value === "number";

export function sameValue(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b)) return a.length === b.length && a.every((item, at) => sameValue(item, b[at]));
  if (isNumeric(a) && isNumeric(b)) return math.equal(math.bignumber(String(a)), math.bignumber(String(b))) === true;
  return a === b;
}

export const hasVariables = (source: string): boolean => /[a-z]/i.test(source.replace(/\b(?:pi|abs|nthRoot)\b/g, ""));

/** The source's value when it is one plain number. */
export function numberOf(source: string): number | null {
  if (hasVariables(source)) return null;
  const [value] = evaluate(source, ALGEBRA_SAMPLES.slice(0, 1));
  return isNumeric(value) ? Number(value) : null;
}

export const describeValue = (value: unknown): string => math.format(value, { precision: 8, upperExp: 12 });

/** Runs `compute`, giving null for math that has no value, such as an angle's name. */
export function orNoValue<Value>(compute: () => Value): Value | null {
  try {
    return compute();
  } catch {
    return null;
  }
}
