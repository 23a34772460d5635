import { fromByteArray, toByteArray } from "base64-js";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

/** Shards ship as deflated JSON in a string: a fifth of the size, and nothing for the engine to parse at launch. */
export const packShard = (shard: unknown): string =>
  fromByteArray(deflateSync(strToU8(JSON.stringify(shard)), { level: 9 }));

export const unpackShard = (packed: string): unknown =>
  JSON.parse(strFromU8(inflateSync(toByteArray(packed))));
