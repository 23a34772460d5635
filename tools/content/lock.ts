import { loadSoundBank } from "./bank";
import { orderDigest } from "./choice-order";
import { readLedger, writeLedger } from "./ledgers";

const questions = loadSoundBank().questionFiles.flatMap((file) => file.questions);
const lock = readLedger("lock");
const added = questions.filter((question) => !(question.id in lock));

writeLedger("lock", { ...lock, ...Object.fromEntries(added.map((question) => [question.id, orderDigest(question)])) });
console.log(`Locked ${added.length} new questions.`);
