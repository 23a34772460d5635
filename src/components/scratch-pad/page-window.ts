import { createStore } from "zustand/vanilla";
import { keepWithin, inkPoint, PAGE } from "@/rules/ink";

const INK_MARGIN = 40;

/** The part of the page that the pad shows. `top` and `span` are page units; `scale` is points per unit. */
export class PageWindow {
  readonly store = createStore(() => ({ scale: 0, top: 0, span: Number(PAGE.height) }));

  constructor(private readonly inkTop = 0) {}

  resize(width: number, height: number) {
    if (width <= 0 || height <= 0) return;
    const before = this.store.getState();
    const scale = width / PAGE.width;
    const span = Math.min(height / scale, PAGE.height);
    // A page whose ink starts further down opens there, so that it doesn't look empty.
    const opensOnInk = before.scale === 0 && this.inkTop + INK_MARGIN > span;
    const top = opensOnInk ? this.inkTop - INK_MARGIN : before.top;
    this.store.setState({ scale, span, top: keepWithin(top, 0, PAGE.height - span) });
  }

  /** Moves down the page by a distance on the screen. */
  moveBy(distance: number) {
    this.store.setState(({ scale, top, span }) => ({
      top: keepWithin(top + distance / scale, 0, PAGE.height - span),
    }));
  }

  get isMeasured() {
    return this.store.getState().scale > 0;
  }

  toPage({ x, y }: { x: number; y: number }, pressure?: number) {
    const { scale, top } = this.store.getState();
    return inkPoint(x / scale, top + y / scale, pressure);
  }
}
