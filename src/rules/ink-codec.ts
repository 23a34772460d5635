import { fromByteArray, toByteArray } from "base64-js";
import {
  keepWithin,
  inkPoint,
  oncePerStroke,
  PAGE,
  PEN_NAMES,
  PRESSURE_STEPS,
  STEPS_PER_UNIT,
  type InkPoint,
  type Stroke,
} from "./ink";

/*
 * Saved ink is "1:" and then each stroke as base64 closed by ".". Strokes stand alone, so a save reuses
 * their text and damage to one spares the rest.
 *
 * A stroke is one byte (pen: 2 bits, width: 6) and then a big-endian record per point: a bit that says
 * whether the record is long, the zigzag x and y steps from the point before, and 5 bits of pressure.
 */
const VERSION_PREFIX = "1:";
const STROKE_END = ".";
const WIDTH_RANGE = 2 ** 6;
const PRESSURE_RANGE = 2 ** 5;
const LONG_FLAG = 0x80;
const SHORT_RECORD = { bytes: 3, xRange: 2 ** 9, yRange: 2 ** 9, flag: 0 };
const LONG_RECORD = { bytes: 4, xRange: 2 ** 12, yRange: 2 ** 14, flag: LONG_FLAG };
const BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;

/** One drawing holds at most 1 MB of text: about 240,000 points, or an hour of nonstop writing. */
export const MAX_INK_LENGTH = 1_000_000;
const MAX_POINT_LENGTH = 6;
const MAX_STROKE_OVERHEAD = 4;

const zigzag = (step: number) => (step < 0 ? -2 * step - 1 : 2 * step);
const unzigzag = (code: number) => (code % 2 === 1 ? -(code + 1) / 2 : code / 2);

/** The text that each loaded stroke came from. */
const loadedText = new WeakMap<Stroke, string>();

function packStroke({ points, width, color }: Stroke): string {
  if (points.length === 0) return "";
  const widthSteps = keepWithin(Math.round(width * STEPS_PER_UNIT), 1, WIDTH_RANGE - 1);
  const bytes = [PEN_NAMES.indexOf(color) * WIDTH_RANGE + widthSteps];
  let [lastX, lastY] = [0, 0];
  for (const point of points) {
    const [x, y, pressure] = inkPoint(...point);
    const dx = zigzag((x - lastX) * STEPS_PER_UNIT);
    const dy = zigzag((y - lastY) * STEPS_PER_UNIT);
    const record = dx < SHORT_RECORD.xRange && dy < SHORT_RECORD.yRange ? SHORT_RECORD : LONG_RECORD;
    const value = (dx * record.yRange + dy) * PRESSURE_RANGE + Math.round(pressure * PRESSURE_STEPS);
    bytes.push(record.flag | (value >>> (8 * (record.bytes - 1))));
    for (let place = record.bytes - 2; place >= 0; place--) bytes.push((value >>> (8 * place)) & 0xff);
    [lastX, lastY] = [x, y];
  }
  return fromByteArray(Uint8Array.from(bytes)) + STROKE_END;
}

function unpackStroke(text: string): Stroke | null {
  if (text.length % 4 !== 0 || !BASE64.test(text)) return null;
  const bytes = toByteArray(text);
  const byteAt = (index: number) => bytes[index] ?? 0;
  const color = PEN_NAMES[Math.floor(byteAt(0) / WIDTH_RANGE)];
  const width = (byteAt(0) % WIDTH_RANGE) / STEPS_PER_UNIT;
  const points: InkPoint[] = [];
  let [x, y, offset] = [0, 0, 1];
  while (offset < bytes.length) {
    const record = byteAt(offset) & LONG_FLAG ? LONG_RECORD : SHORT_RECORD;
    let value = byteAt(offset) & ~LONG_FLAG;
    for (let place = 1; place < record.bytes; place++) value = value * 256 + byteAt(offset + place);
    offset += record.bytes;
    const steps = Math.floor(value / PRESSURE_RANGE);
    const pressure = (value % PRESSURE_RANGE) / PRESSURE_STEPS;
    x += unzigzag(Math.floor(steps / record.yRange)) / STEPS_PER_UNIT;
    y += unzigzag(steps % record.yRange) / STEPS_PER_UNIT;
    if (x < 0 || x > PAGE.width || y < 0 || y > PAGE.height || pressure > 1) return null;
    points.push([x, y, pressure]);
  }
  if (!color || width === 0 || points.length === 0 || offset !== bytes.length) return null;
  const stroke = { points, width, color };
  loadedText.set(stroke, text + STROKE_END);
  return stroke;
}

const strokeText = oncePerStroke((stroke) => loadedText.get(stroke) ?? packStroke(stroke));

export const encodeInk = (strokes: readonly Stroke[]): string =>
  VERSION_PREFIX + strokes.map(strokeText).join("");

/** Reads every stroke that can be read, and says what was wrong with the rest. */
export function salvageInk(text: string): { strokes: Stroke[]; damage: string | null } {
  if (!text.startsWith(VERSION_PREFIX)) return { strokes: [], damage: "its format version is unknown" };
  const parts = text.slice(VERSION_PREFIX.length).split(STROKE_END);
  let damage = parts.pop() === "" ? null : "it is cut short";
  const strokes: Stroke[] = [];
  for (const [index, part] of parts.entries()) {
    const stroke = unpackStroke(part);
    if (stroke) strokes.push(stroke);
    else damage ??= `stroke ${index + 1} is damaged`;
  }
  return { strokes, damage };
}

export function decodeInk(text: string): Stroke[] {
  const { strokes, damage } = salvageInk(text);
  if (damage) throw new Error(`Saved ink can't be read: ${damage}.`);
  return strokes;
}

/** How many points one more stroke is sure to have room for. */
export function roomForPoints(strokes: readonly Stroke[]): number {
  const used = strokes.reduce((sum, stroke) => sum + strokeText(stroke).length, VERSION_PREFIX.length);
  return Math.max(0, Math.floor((MAX_INK_LENGTH - used - MAX_STROKE_OVERHEAD) / MAX_POINT_LENGTH));
}
