import { registerRootComponent } from "expo";
import { createStorePass } from "@/billing/store-pass";
import { contentBundle } from "@/catalog/bundle";
import { expoDocumentSharing } from "@/device/expo-document-sharing";
import { NativeDateField } from "@/device/NativeDateField";
import { notifeeReminders } from "@/device/notifee-reminders";
import { connectToSqlite } from "@/storage/expo-connection";
import { deviceCloud } from "@/sync/cloud/device-cloud";
import { createRoot } from "./app/create-root";

registerRootComponent(
  createRoot({
    connectToSqlite,
    content: contentBundle,
    now: Date.now,
    createPassStore: createStorePass,
    cloud: deviceCloud,
    reminders: notifeeReminders,
    documentSharing: expoDocumentSharing,
    DateField: NativeDateField,
  }),
);
