import { expect, test as base } from "@playwright/test";
import { AppDriver } from "./app-driver";
import { startStaticServer } from "./static-server";

export { expect };

export const test = base.extend<{ app: AppDriver }, { serverUrl: string }>({
  serverUrl: [
    async ({}, provide) => {
      const server = await startStaticServer(process.env.WEB_BUILD_DIRECTORY ?? "dev/dist");
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  // Every test also asserts that the page threw no uncaught error.
  app: async ({ page }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(String(error.stack ?? error)));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
