import { outcomeOfError, PassError } from "@/billing/pass-errors";
import {
  PASS_PRODUCT_ID,
  type CreatePassStore,
  type PassLedger,
  type PassPurchase,
} from "@/billing/pass-store";
import { newestPurchase } from "@/billing/saved-pass";
import { passStanding } from "@/rules/pass";

export type LocalStoreMode = "working" | "failing" | "pending" | "cancelling";

/** The store's side of things, kept apart from the app's database as a real store account is. */
interface StoreAccount {
  mode: LocalStoreMode;
  nextPurchaseAt: number | null;
  awaitingApproval: boolean;
  purchases: PassPurchase[];
  refundedIds: string[];
}

const STORAGE_KEY = "quarterpoint.local-store";
const PRICE = "$39.99";
const NEW_ACCOUNT: StoreAccount = {
  mode: "working",
  nextPurchaseAt: null,
  awaitingApproval: false,
  purchases: [],
  refundedIds: [],
};

/** The running app, which hears of approvals and refunds at once. */
let app: { ledger: PassLedger; now: () => number } | null = null;

function account(): StoreAccount {
  const stored = localStorage.getItem(STORAGE_KEY);
  return stored === null ? NEW_ACCOUNT : (JSON.parse(stored) as StoreAccount);
}

function updateAccount(changes: Partial<StoreAccount>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...account(), ...changes }));
}

/** Like the real store adapter, it never charges while a pass is running. */
function charge(now: number): void {
  const { purchases, nextPurchaseAt } = account();
  updateAccount({ awaitingApproval: false });
  if (purchases.some(({ purchasedAt }) => passStanding(purchasedAt, now).kind === "active")) return;
  const purchase = {
    transactionId: `local-${purchases.length + account().refundedIds.length + 1}`,
    productId: PASS_PRODUCT_ID,
    purchasedAt: nextPurchaseAt ?? now,
  };
  updateAccount({ purchases: [...purchases, purchase], nextPurchaseAt: null });
}

async function reconcile(ledger: PassLedger): Promise<void> {
  const { purchases, refundedIds } = account();
  const savedIds = new Set((await ledger.list()).map((saved) => saved.transactionId));
  for (const purchase of purchases) if (!savedIds.has(purchase.transactionId)) await ledger.save(purchase);
  for (const id of refundedIds) if (savedIds.has(id)) await ledger.revoke(id);
}

function reachStore(): void {
  if (account().mode === "failing") throw new PassError("unreachable");
}

export const createLocalPassStore: CreatePassStore = (ledger, now) => {
  app = { ledger, now };

  async function getEntitlement() {
    reachStore();
    await reconcile(ledger);
    return newestPurchase(ledger);
  }

  return {
    async getPrice() {
      reachStore();
      return PRICE;
    },
    async buy() {
      switch (account().mode) {
        case "failing":
          return outcomeOfError(new PassError("unreachable"));
        case "cancelling":
          return { kind: "cancelled" };
        case "pending":
          updateAccount({ awaitingApproval: true });
          return { kind: "pending" };
        case "working":
          charge(now());
          await reconcile(ledger);
          return { kind: "purchased" };
      }
    },
    restore: getEntitlement,
    getEntitlement,
  };
};

export const localStoreControls = {
  mode: (): LocalStoreMode => account().mode,

  setMode: (mode: LocalStoreMode): void => updateAccount({ mode }),

  /** The date that the next purchase carries, and only that one. Null means the time of buying. */
  setPurchaseDate: (at: number | null): void => updateAccount({ nextPurchaseAt: at }),

  /** A parent approves the waiting purchase, if there is one. */
  async approvePending(): Promise<void> {
    if (!app || !account().awaitingApproval) return;
    charge(app.now());
    await reconcile(app.ledger);
  },

  /** Refunds the last purchase, if there is one. */
  async refund(): Promise<void> {
    const { purchases, refundedIds } = account();
    const last = purchases.at(-1);
    if (!last) return;
    updateAccount({ purchases: purchases.slice(0, -1), refundedIds: [...refundedIds, last.transactionId] });
    if (app) await reconcile(app.ledger);
  },
};
