import { createStore } from "zustand/vanilla";
import { keepWithin, inkPoint, PAGE } from "@/rules/ink";

const INK_MARGIN = 40;

/** The part of the page that the pad shows. `top` and `span` are page units; `scale` is points per unit. */
export class PageWindow {
  readonly store = createStore(() => ({ scale: 0, top: 0, span: Number(PAGE.height) }));

  private inkTop = 0;

  /** A page whose ink starts below the first screenful opens there, so that it does not look empty. */
  private getInitialTop(span: number): number {
    return this.inkTop + INK_MARGIN > span ? keepWithin(this.inkTop - INK_MARGIN, 0, PAGE.height - span) : 0;
  }

  scrollToInk(inkTop: number) {
    this.inkTop = inkTop;
    const { top, span } = this.store.getState();
    const initialTop = this.getInitialTop(span);
    if (initialTop !== top) this.store.setState({ top: initialTop });
  }

  resize(width: number, height: number) {
    if (width <= 0 || height <= 0) return;
    const before = this.store.getState();
    const scale = width / PAGE.width;
    const span = Math.min(height / scale, PAGE.height);
    const top = before.scale === 0 ? this.getInitialTop(span) : keepWithin(before.top, 0, PAGE.height - span);
    this.store.setState({ scale, span, top });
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
