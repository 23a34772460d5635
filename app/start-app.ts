import type { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createCatalog } from "@/catalog/catalog";
import { getLocalDay } from "@/device/local-day";
import { createHomeQuery } from "@/features/home/queries";
import type { Adapters, Services } from "@/hooks/services";
import { usePreferences } from "@/hooks/use-preferences";
import { createStudentQuery } from "@/hooks/use-study";
import { openDatabase } from "@/storage/database";
import { passLedgerIn } from "@/storage/pass-ledger";
import { createSaveKeeper } from "@/study/save-keeper";
import { openStudy } from "@/study/study";
import { createSync } from "@/sync/sync";

async function createServices(adapters: Adapters, client: QueryClient): Promise<Services> {
  const { connectToSqlite, content, now, createPassStore, cloud, ...deviceServices } = adapters;
  const database = await openDatabase(await connectToSqlite());
  const study = await openStudy({
    database,
    catalog: createCatalog(content),
    clock: { now, dayAt: getLocalDay },
    chance: Math.random,
    newId: () => randomUUID(),
  });

  // With these in the cache, the first render is the finished Home screen.
  const { profile } = await client.fetchQuery(createStudentQuery(study));
  if (profile) await client.prefetchQuery(createHomeQuery(study, profile.level));
  database.onChange(() => void client.invalidateQueries());

  return {
    ...deviceServices,
    study,
    saves: createSaveKeeper(),
    passStore: createPassStore(passLedgerIn(database), now),
    sync: createSync(study, cloud),
  };
}

/** Loads the data that the first screen needs, in parallel. */
export async function startApp(adapters: Adapters, client: QueryClient): Promise<Services> {
  const [services] = await Promise.all([
    createServices(adapters, client),
    usePreferences.persist.rehydrate(),
  ]);
  return services;
}
