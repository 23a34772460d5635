import { loadSoundBank } from "./bank";
import { readLedger, writeLedger } from "./ledgers";
import { extendLock } from "./rules/ledgers";

const previousLock = readLedger("lock");
const lock = extendLock(loadSoundBank(), previousLock);

writeLedger("lock", lock);
console.log(`Locked ${Object.keys(lock).length - Object.keys(previousLock).length} new ids.`);
