import { eq } from "drizzle-orm";
import type { PassLedger, PassPurchase } from "@/billing/pass-store";
import { putRows } from "./batches";
import type { Database, Sql } from "./database";
import { purchases } from "./schema";

export const listPurchases = (sql: Sql): Promise<PassPurchase[]> =>
  sql.select().from(purchases).orderBy(purchases.purchasedAt);

export const passLedgerIn = (database: Database): PassLedger => ({
  list: () => database.read(listPurchases),
  save: (purchase) => database.write((sql) => putRows(sql, purchases, [purchase])),
  async revoke(transactionId) {
    await database.write((sql) => sql.delete(purchases).where(eq(purchases.transactionId, transactionId)));
  },
});
