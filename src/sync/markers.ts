import type { Database } from "@/storage/database";
import {
  addMarker,
  isMarkerApplied,
  listMarkers,
  readItemHashes,
  setMarkerUploaded,
} from "@/storage/sync-markers";
import type { CloudSession } from "./cloud-session";
import { decodeMarker, encodeMarker } from "./file-format";
import { isMarkerName } from "./file-names";
import { isFileComplete } from "./file-sizes";
import { writeWithoutNotifying } from "./transactions";

const EMPTY_MARKER_BYTES = encodeMarker("").length;

/** Stores new erase markers without applying them. Returns the number that are not downloaded yet. */
export async function downloadMarkers(
  database: Database,
  session: CloudSession,
  account: string,
): Promise<number> {
  const knownNames = (await database.read((sql) => listMarkers(sql, account))).map((marker) => marker.name);
  const newFiles = (await session.listFiles()).filter(
    ({ name }) => isMarkerName(name) && !knownNames.includes(name),
  );
  return session.downloadFiles(newFiles, decodeMarker, ({ name, uploaded }, { itemHashes }) =>
    writeWithoutNotifying(database, async (sql) => {
      const isApplied = await isMarkerApplied(sql, name);
      await addMarker(sql, { account, name, itemHashes, isApplied, isUploaded: uploaded });
    }),
  );
}

/** Writes every known marker that the cloud lacks, whichever device created it. Returns whether all are uploaded. */
export async function uploadMarkers(
  database: Database,
  session: CloudSession,
  account: string,
): Promise<boolean> {
  let areAllUploaded = true;
  for (const marker of await database.read((sql) => listMarkers(sql, account))) {
    const findListedFile = async () => (await session.listFiles()).find((file) => file.name === marker.name);
    if (!isFileComplete(await findListedFile(), EMPTY_MARKER_BYTES + marker.itemHashesLength)) {
      const itemHashes = await database.read((sql) => readItemHashes(sql, marker));
      await session.writeFile(marker.name, encodeMarker(itemHashes));
    }
    if (!(await findListedFile())?.uploaded) areAllUploaded = false;
    else if (!marker.isUploaded)
      await writeWithoutNotifying(database, (sql) => setMarkerUploaded(sql, marker));
  }
  return areAllUploaded;
}
