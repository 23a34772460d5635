import type { Purchase } from "expo-iap";
import { PassError } from "./pass-errors";
import type { PassLedger } from "./pass-store";
import { isPaid, type Storefront } from "./storefront";

/** Saves paid passes and removes refunded ones. A saved pass that `passes` doesn't mention is left alone. */
export async function recordPurchases(
  passes: Purchase[],
  storefront: Storefront,
  ledger: PassLedger,
): Promise<void> {
  const refunded = passes.filter(storefront.isRefunded);
  const paid = passes.filter((pass) => isPaid(pass) && !refunded.includes(pass));

  try {
    // Each write refreshes the screens, so only changes are written.
    const savedIds = new Set((await ledger.list()).map((saved) => saved.transactionId));
    for (const pass of paid) {
      const transactionId = storefront.transactionIdOf(pass);
      if (savedIds.has(transactionId)) continue;
      await ledger.save({ transactionId, productId: pass.productId, purchasedAt: pass.transactionDate });
    }
    for (const transactionId of refunded.map(storefront.transactionIdOf)) {
      if (savedIds.has(transactionId)) await ledger.revoke(transactionId);
    }
  } catch (error) {
    throw new PassError("notSaved", error);
  }

  // The pass is safe by now. A finish that fails is tried again at the next check.
  await Promise.allSettled(paid.map(storefront.finish));
}
