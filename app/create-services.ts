import { randomUUID } from "expo-crypto";
import { createCatalog } from "@/catalog/catalog";
import { getLocalDay } from "@/device/local-day";
import type { Adapters, Services } from "@/hooks/services";
import { openDatabase } from "@/storage/database";
import { passLedgerIn } from "@/storage/pass-ledger";
import { createSaveKeeper } from "@/study/save-keeper";
import { openStudy } from "@/study/study";
import { createSync } from "@/sync/sync";

export async function createServices(adapters: Adapters): Promise<Services> {
  const { connectToSqlite, content, now, createPassStore, cloud, ...deviceServices } = adapters;
  const database = await openDatabase(await connectToSqlite());
  const study = await openStudy({
    database,
    catalog: createCatalog(content),
    clock: { now, dayAt: getLocalDay },
    chance: Math.random,
    newId: randomUUID,
  });
  return {
    ...deviceServices,
    study,
    saves: createSaveKeeper(),
    passStore: createPassStore(passLedgerIn(database), now),
    sync: createSync(study, cloud),
  };
}
