import { readFile } from "node:fs/promises";
import { extractText, getDocumentProxy } from "unpdf";
import type { AppDriver } from "./app-driver";

export async function downloadFile(app: AppDriver, buttonName: string): Promise<Buffer> {
  const download = app.page.waitForEvent("download");
  await app.tapButton(buttonName);
  return readFile(await (await download).path());
}

export async function downloadPdf(app: AppDriver, buttonName: string) {
  const pdf = await getDocumentProxy(new Uint8Array(await downloadFile(app, buttonName)));
  const { totalPages, text } = await extractText(pdf, { mergePages: true });
  return { pageCount: totalPages, text: text.replace(/\s+/g, " ") };
}
