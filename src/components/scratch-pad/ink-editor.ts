import { createStore } from "zustand/vanilla";
import { isSwept, PEN_WIDTH, sameStrokes, type InkPoint, type PenName, type Stroke } from "@/rules/ink";
import { roomForPoints } from "@/rules/ink-codec";

const ERASER_RADIUS = 20;
const UNDO_DEPTH = 200;
/** A move redraws at most this many points, however long the stroke is. */
const TIP_POINTS = 48;
/** Pieces of the live stroke share a few points so that their joins don't show. */
const TIP_OVERLAP = 4;

export type PadTool = PenName | "eraser";
type Page = readonly Stroke[];

interface EditorState {
  tool: PadTool;
  strokes: Page;
  history: readonly Page[];
  /** The stroke being drawn, for display: the pieces that no longer change, and the one that does. */
  trail: readonly Stroke[];
  tip: Stroke | null;
  isFull: boolean;
}

const BLANK_STATE: EditorState = {
  tool: "plain",
  strokes: [],
  history: [],
  trail: [],
  tip: null,
  isFull: false,
};

interface Drag {
  tool: PadTool;
  before: Page;
  points: InkPoint[];
  room: number;
  /** Kept until the points change, so that an unchanged stroke is not saved twice. */
  snapshot: Stroke | null;
}

/** One page's strokes, tool and undo history. A drag of any tool is one step of undo. */
export class InkEditor {
  readonly store = createStore<EditorState>(() => BLANK_STATE);
  private drag: Drag | null = null;

  /** Replaces the page and drops its undo history. The selected pen is kept, but the eraser is not. */
  loadStrokes(strokes: Page) {
    this.drag = null;
    const { tool } = this.store.getState();
    this.store.setState({
      ...BLANK_STATE,
      // Reusing the empty array spares subscribers a render between two blank pages.
      strokes: strokes.length > 0 ? strokes : BLANK_STATE.strokes,
      tool: tool === "eraser" ? BLANK_STATE.tool : tool,
    });
  }

  /** All the ink, including a stroke that is still being drawn. */
  currentStrokes(): Page {
    const { drag } = this;
    const { strokes } = this.store.getState();
    if (!drag || drag.tool === "eraser" || drag.points.length === 0) return strokes;
    drag.snapshot ??= { points: [...drag.points], width: PEN_WIDTH, color: drag.tool };
    return [...strokes, drag.snapshot];
  }

  selectTool(tool: PadTool) {
    this.store.setState({ tool });
  }

  begin(point: InkPoint) {
    this.finish();
    const { tool, strokes } = this.store.getState();
    this.drag = { tool, before: strokes, points: [], room: roomForPoints(strokes), snapshot: null };
    this.extend(point);
  }

  extend(point: InkPoint) {
    const { drag } = this;
    if (!drag) return;
    if (drag.tool === "eraser") this.erase(drag, point);
    else this.draw(drag, drag.tool, point);
  }

  /** Keeps the drag's work, and returns a way to take it back for as long as it is the latest change. */
  finish(): (() => void) | null {
    if (!this.drag) return null;
    const { before } = this.drag;
    const after = this.currentStrokes();
    this.drag = null;
    if (sameStrokes(before, after)) return null;
    this.commit(before, after);
    return () => {
      if (this.store.getState().strokes === after) this.undo();
    };
  }

  /** Drops the drag as if it had never begun. */
  discard() {
    if (!this.drag) return;
    const { before } = this.drag;
    this.drag = null;
    this.store.setState({ strokes: before, trail: [], tip: null });
  }

  undo() {
    this.finish();
    const { history } = this.store.getState();
    const strokes = history.at(-1);
    if (strokes) this.store.setState({ strokes, history: history.slice(0, -1), isFull: false });
  }

  clear() {
    this.finish();
    const { strokes } = this.store.getState();
    if (strokes.length > 0) this.commit(strokes, []);
  }

  private commit(before: Page, strokes: Page) {
    this.store.setState(({ history, isFull }) => ({
      strokes,
      history: [...history, before].slice(-UNDO_DEPTH),
      trail: [],
      tip: null,
      isFull: isFull && strokes.length > before.length,
    }));
  }

  private draw(drag: Drag, color: PenName, point: InkPoint) {
    const { points } = drag;
    const last = points.at(-1);
    if (last?.[0] === point[0] && last[1] === point[1]) {
      if (points.length > 1 || last[2] === point[2]) return;
      // iOS reports the first point's pressure just after its position.
      points.pop();
    }
    if (points.length >= drag.room) return this.store.setState({ isFull: true });
    points.push(point);
    drag.snapshot = null;

    const tipOf = (count: number) => ({ points: points.slice(-count), width: PEN_WIDTH, color });
    this.store.setState(({ trail, tip }) =>
      tip && tip.points.length >= TIP_POINTS
        ? { trail: [...trail, tip], tip: tipOf(TIP_OVERLAP + 1) }
        : { tip: tipOf((tip?.points.length ?? 0) + 1) },
    );
  }

  private erase(drag: Drag, point: InkPoint) {
    const from = drag.points[0] ?? point;
    drag.points = [point];
    const { strokes } = this.store.getState();
    const kept = strokes.filter((stroke) => !isSwept(stroke, from, point, ERASER_RADIUS));
    if (kept.length < strokes.length) this.store.setState({ strokes: kept });
  }
}
