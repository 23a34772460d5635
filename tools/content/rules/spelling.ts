import type { Problem } from "../problem";
import type { SourceText } from "../source";

const NOT_PROSE = [/```(?:check|figure)[^]*?```/g, /`[^`\n]+`/g, /^skill:.*$/gm];

export async function spellingProblems({ file, text, words }: SourceText): Promise<Problem[]> {
  // The package can only be imported as a module, and these tools run as CommonJS.
  const { spellCheckDocument } = await import("cspell-lib");
  const { issues, errors = [] } = await spellCheckDocument(
    { uri: "content.txt", text, languageId: "plaintext", locale: "en-US" },
    { noConfigSearch: true, generateSuggestions: false },
    { words, ignoreRegExpList: NOT_PROSE, maxDuplicateProblems: 1 },
  );
  if (errors[0]) throw errors[0];
  return issues.map((issue) => ({
    file,
    line: text.slice(0, issue.offset).split("\n").length,
    rule: "spelling",
    message: `"${issue.text}" is not US English; if it is right, list it under "words" in the front matter`,
  }));
}
