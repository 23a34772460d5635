import type { Database } from "@/storage/database";
import {
  addMarker,
  listMarkers,
  noteMarkerUploaded,
  readFingerprints,
  wasSettled,
} from "@/storage/sync-markers";
import { decodeMarker, encodeMarker } from "./file-format";
import { isMarkerName } from "./file-names";
import { isWhole, type FolderVisit } from "./folder-visit";

const EMPTY_MARKER_SIZE = encodeMarker("").length;

/** Stores the markers that are new here. Resolves to how many have yet to be downloaded. */
export async function receiveMarkers(
  database: Database,
  visit: FolderVisit,
  account: string,
): Promise<number> {
  const known = (await database.read((sql) => listMarkers(sql, account))).map((marker) => marker.name);
  const fresh = (await visit.list()).filter(({ name }) => isMarkerName(name) && !known.includes(name));
  return visit.download(fresh, decodeMarker, ({ name, uploaded }, { had }) =>
    database.write(
      async (sql) =>
        addMarker(sql, {
          account,
          name,
          itemHashes: had,
          isUploaded: uploaded,
          isApplied: await wasSettled(sql, name),
        }),
      { quiet: true },
    ),
  );
}

/** Writes every marker that the folder lacks, whoever made it. Resolves to whether all are in the cloud. */
export async function sendMarkers(database: Database, visit: FolderVisit, account: string): Promise<boolean> {
  let areAllUploaded = true;
  for (const marker of await database.read((sql) => listMarkers(sql, account))) {
    const findListed = async () => (await visit.list()).find((file) => file.name === marker.name);
    if (!isWhole(await findListed(), EMPTY_MARKER_SIZE + marker.hadLength)) {
      await visit.write(
        marker.name,
        encodeMarker(await database.read((sql) => readFingerprints(sql, marker))),
      );
    }
    if (!(await findListed())?.uploaded) areAllUploaded = false;
    else if (!marker.isUploaded)
      await database.write((sql) => noteMarkerUploaded(sql, marker), { quiet: true });
  }
  return areAllUploaded;
}
