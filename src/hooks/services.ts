import { createContext, useContext, type ComponentType } from "react";
import type { CreatePassStore, PassStore } from "@/billing/pass-store";
import type { ContentBundle } from "@/catalog/types";
import type { DateFieldProps } from "@/device/date-field";
import type { Reminders } from "@/device/reminders";
import type { DocumentSharing } from "@/device/document-sharing";
import type { SqlConnection } from "@/storage/sql-connection";
import type { SaveKeeper } from "@/study/save-keeper";
import type { Study } from "@/study/study";
import type { CloudFolder } from "@/sync/cloud/cloud-folder";
import type { Sync } from "@/sync/sync";

/** The platform implementations that an entry point passes to the root component. */
export interface Adapters {
  connectToSqlite(): Promise<SqlConnection>;
  content: ContentBundle;
  now(): number;
  createPassStore: CreatePassStore;
  cloud: CloudFolder;
  reminders: Reminders;
  documentSharing: DocumentSharing;
  DateField: ComponentType<DateFieldProps>;
}

export interface Services extends Pick<Adapters, "reminders" | "documentSharing" | "DateField"> {
  study: Study;
  saves: SaveKeeper;
  passStore: PassStore;
  sync: Sync;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext.");
  return services;
}

export const useCatalog = () => useServices().study.catalog;
