import { registerRootComponent } from "expo";
import { lazy } from "react";
import { createRoot } from "../app/create-root";
import { BrowserDateField } from "./BrowserDateField";
import { browserReminders } from "./browser-reminders";
import { browserSharing } from "./browser-sharing";
import { getDevTime } from "./dev-clock";
import { createDevCloud } from "./dev-cloud";
import { connectWithDevOptions } from "./dev-connection";
import { getDevContent } from "./dev-content";
import { mountDevDrawer } from "./dev-drawer";
import { createLocalPassStore } from "./local-pass-store";
import { acquireTabLock } from "./tab-lock";

function startApp(): void {
  registerRootComponent(
    createRoot({
      connectToSqlite: connectWithDevOptions,
      content: getDevContent(),
      now: getDevTime,
      createPassStore: createLocalPassStore,
      cloud: createDevCloud(),
      reminders: browserReminders,
      documentSharing: browserSharing,
      DateField: BrowserDateField,
    }),
  );
  mountDevDrawer();
}

if (new URLSearchParams(location.search).has("gallery")) {
  registerRootComponent(lazy(() => import("./content-gallery")));
} else {
  void acquireTabLock().then(startApp);
}
