import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

export const CONTENT_ROOT = "content";

/** `lock` holds each released question's choice order; `solves` holds each agreed second solve. */
type LedgerName = "lock" | "solves";
export type Ledger = Record<string, string>;

export const ledgerFile = (name: LedgerName): string => path.join(CONTENT_ROOT, `${name}.json`);

export const readLedger = (name: LedgerName): Ledger =>
  z.record(z.string(), z.string()).parse(JSON.parse(readFileSync(ledgerFile(name), "utf8")));

export function writeLedger(name: LedgerName, ledger: Ledger) {
  writeFileSync(ledgerFile(name), `${JSON.stringify(ledger, Object.keys(ledger).sort(), 1)}\n`);
}
