import type { InkEditor } from "./ink-editor";
import type { PageWindow } from "./page-window";

/** A stylus counts as in use for this long after it lifts. */
const STYLUS_IN_USE_MS = 3000;
/** A touch that the system cancels this soon before a stylus lands was a palm. */
const CANCELLED_PALM_MS = 1000;
const TAP_MS = 300;
const TOGETHER_MS = 100;
/** In screen points: a contact that stays this close to where it landed is resting. */
const RESTING_REACH = 10;
/** A palm slides no further than this as it settles; a contact that has gone further is writing. */
const SETTLING_REACH = 44;

type Position = Record<"x" | "y", number>;
type PadTouch = Position & { id: number };

interface Contact {
  /** Gesture handler names only the first pointer's type; later ones are unknown until pressure shows. */
  kind: "stylus" | "hand" | "unknown";
  start: Position;
  last: Position;
  landedAt: number;
  /** The furthest it has been from where it landed. */
  reach: number;
  /** It was already drawing when another contact landed, so it is no part of a two-finger drag. */
  leads: boolean;
}

/** Decides which contact writes, which is a resting palm, and when two fingers move the page. */
export class ContactTracker {
  private readonly contacts = new Map<number, Contact>();
  private writer: Contact | null = null;
  private isScrolling = false;
  private pressure: number | undefined;
  private stylusLiftedAt = -Infinity;
  private cancelled: { at: number; takeBack: () => void } | null = null;

  constructor(
    private readonly editor: InkEditor,
    private readonly page: PageWindow,
  ) {}

  land(touch: PadTouch, isStylusGesture: boolean) {
    if (!this.page.isMeasured) return;
    const now = Date.now();
    const firstKind = isStylusGesture ? "stylus" : "hand";
    const laterKind = this.writer?.kind === "stylus" ? "hand" : "unknown";
    const kind = this.contacts.size === 0 ? firstKind : laterKind;
    const contact: Contact = { kind, start: touch, last: touch, landedAt: now, reach: 0, leads: false };
    this.contacts.set(touch.id, contact);

    if (kind === "stylus" && this.cancelled && now - this.cancelled.at < CANCELLED_PALM_MS) {
      this.cancelled.takeBack();
    }
    const stylusInUse = this.writer?.kind === "stylus" || now - this.stylusLiftedAt < STYLUS_IN_USE_MS;
    const mayBeStylus = kind === "stylus" || (kind === "unknown" && this.landedBesidePalm(contact));
    if (this.isScrolling || (stylusInUse && !mayBeStylus)) return;
    if (this.writer && this.writer.reach > SETTLING_REACH) this.writer.leads = true;
    else this.writeWith(contact);
  }

  /** Takes the gesture's stylus pressure, which comes with no word of whose it is. */
  press(pressure: number | undefined) {
    // iOS repeats its last reading after the stylus lifts, and a hovering stylus reads zero.
    if (!pressure || pressure < 0 || pressure === this.pressure) return;
    this.pressure = pressure;
    const contacts = [...this.contacts.values()];
    const stylus = contacts.filter(({ kind }) => kind === "unknown").at(-1);
    if (stylus) {
      for (const contact of contacts) contact.kind = contact === stylus ? "stylus" : "hand";
      this.isScrolling = false;
      if (stylus !== this.writer) this.writeWith(stylus);
    }
    if (this.writer?.kind === "stylus") this.editor.extend(this.pointOf(this.writer, this.writer.last));
  }

  move(touch: PadTouch) {
    const contact = this.contacts.get(touch.id);
    if (!contact) return;
    const rise = contact.last.y - touch.y;
    contact.last = touch;
    contact.reach = Math.max(contact.reach, Math.hypot(touch.x - contact.start.x, touch.y - contact.start.y));

    if (!this.isScrolling && this.isTwoFingerDrag()) {
      this.isScrolling = true;
      this.writer = null;
      this.editor.discard();
    }
    if (this.isScrolling) this.page.moveBy(rise / this.contacts.size);
    else if (contact === this.writer) this.editor.extend(this.pointOf(contact, touch));
  }

  lift(touch: PadTouch) {
    this.move(touch);
    this.release(touch.id);
  }

  /** A cancelled contact keeps what it drew, unless a stylus lands right after it. */
  cancel(id: number) {
    const isStylus = this.contacts.get(id)?.kind === "stylus";
    const takeBack = this.release(id);
    if (takeBack && !isStylus) this.cancelled = { at: Date.now(), takeBack };
  }

  end() {
    for (const id of [...this.contacts.keys()]) this.cancel(id);
    this.pressure = undefined;
  }

  private release(id: number) {
    const contact = this.contacts.get(id);
    this.contacts.delete(id);
    if (this.contacts.size === 0) this.isScrolling = false;
    return contact === this.writer ? this.finishWriting(contact) : null;
  }

  private writeWith(contact: Contact) {
    this.editor.discard();
    this.writer = contact;
    this.editor.begin(this.pointOf(contact, contact.start));
  }

  private finishWriting(writer: Contact) {
    if (writer.kind === "stylus") this.stylusLiftedAt = Date.now();
    // A decimal point can be too quick to report pressure. More of the same hand lands with it, or stays.
    const isDot = this.landedBesidePalm(writer) && Date.now() - writer.landedAt < TAP_MS;
    if (writer.kind === "unknown" && writer.reach <= RESTING_REACH && !isDot) this.editor.discard();
    this.writer = null;
    return this.editor.finish();
  }

  private landedBesidePalm({ landedAt }: Contact) {
    return [...this.contacts.values()].some((other) => landedAt - other.landedAt > TOGETHER_MS);
  }

  private isTwoFingerDrag() {
    if (this.contacts.size !== 2) return false;
    const pair = [...this.contacts.values()];
    if (pair.some(({ kind, leads }) => kind === "stylus" || leads)) return false;
    const drops = pair.map(({ start, last }) => last.y - start.y);
    return Math.min(...drops) > RESTING_REACH || Math.max(...drops) < -RESTING_REACH;
  }

  private pointOf({ kind }: Contact, position: Position) {
    return this.page.toPage(position, kind === "hand" ? undefined : this.pressure);
  }
}
