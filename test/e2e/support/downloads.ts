import { readFile } from "node:fs/promises";
import { extractText, getDocumentProxy } from "unpdf";
import type { AppDriver } from "./app-driver";

export async function downloadFile(app: AppDriver, buttonName: string): Promise<Buffer> {
  const download = app.page.waitForEvent("download");
  await app.tapButton(buttonName);
  return readFile(await (await download).path());
}

export async function parsePdf(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { totalPages, text } = await extractText(pdf, { mergePages: true });
  return { pageCount: totalPages, text: text.replace(/\s+/g, " ") };
}

export const downloadPdf = async (app: AppDriver, buttonName: string) =>
  parsePdf(await downloadFile(app, buttonName));
