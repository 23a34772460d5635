import { parseArgs } from "node:util";
import { loadSoundBank } from "./bank";
import { exportBank } from "./export-bank";

const { blind = false } = parseArgs({ options: { blind: { type: "boolean" } } }).values;

console.log(JSON.stringify(exportBank(loadSoundBank(), { blind })));
