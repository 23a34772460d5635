import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { packShard } from "@/catalog/shard-packing";
import { digest } from "./plain-text";

const OUTPUT = "src/catalog/bundle";
const INPUTS = ["content", "tools/content", "src/catalog"];

function inputsDigest(): string {
  const files = INPUTS.flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && path.relative(OUTPUT, entry.parentPath) !== "")
    .map((entry) => path.join(entry.parentPath, entry.name));
  return digest(files.sort().map((file) => [file, readFileSync(file, "utf8")]), 16);
}

/** The index is JSON text and the shards are behind one function, so that launch compiles and allocates little. */
const buildEntrySource = (shardIds: string[]) => `exports.contentBundle = {
  index: JSON.parse(require("./content-index.json")),
  getPackedShard(shardId) {
    switch (shardId) {
${shardIds.map((id) => `      case "${id}": return require("./${id}.json");`).join("\n")}
    }
  },
};
`;

async function buildIfStale() {
  const stamp = path.join(OUTPUT, `${inputsDigest()}.stamp`);
  if (existsSync(stamp)) return;
  // Loaded only now, so that an up-to-date bundle costs no parser start-up.
  const [{ loadSoundBank }, { compileBank }] = await Promise.all([import("./bank"), import("./compile")]);
  const { index, shards } = compileBank(loadSoundBank());

  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT);
  writeFileSync(path.join(OUTPUT, "content-index.json"), JSON.stringify(JSON.stringify(index)));
  for (const [id, shard] of shards) writeFileSync(path.join(OUTPUT, `${id}.json`), JSON.stringify(packShard(shard)));
  writeFileSync(path.join(OUTPUT, "index.js"), buildEntrySource([...shards.keys()]));
  writeFileSync(stamp, "");
}

void buildIfStale();
