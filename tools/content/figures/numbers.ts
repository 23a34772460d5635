const DECIMAL = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?|\.\d+`;
const NUMBER = new RegExp(String.raw`^([-−])?(?:(\d+) (?=\d+/))?(${DECIMAL})?(?:√(\d+))?(π)?(?:/([1-9]\d*))?$`);

/** Reads "-2.5", "1,200", "3/4", "2 1/2", "2√3" or "4π". */
export function numberIn(text: string): number | undefined {
  const [, sign, whole = 0, factor, radicand, pi, divisor = 1] = NUMBER.exec(text) ?? [];
  if (!factor && !radicand && !pi) return undefined;
  const top = Number(factor?.replaceAll(",", "") ?? 1) * Math.sqrt(Number(radicand ?? 1)) * (pi ? Math.PI : 1);
  return (sign ? -1 : 1) * (Number(whole) + top / Number(divisor));
}

const UNIT = /(?:°[FC]?|[%¢]|(?: [A-Za-z]+\.?)+[²³]?)$/;

/** The number that a label states, without its unit: 6 for "6 cm", and nothing for "2x" or "x°". */
export const labelValue = (label: string) => numberIn(label.replace("$", "").replace(UNIT, ""));

export const labelUnit = (label: string) => UNIT.exec(label)?.[0].trim() ?? "";
