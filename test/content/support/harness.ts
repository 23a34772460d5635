import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { loadBank } from "../../../tools/content/bank";
import type { Ledger } from "../../../tools/content/ledgers";
import type { Problem } from "../../../tools/content/problem";
import { fileProblems } from "../../../tools/content/rules/file-rules";

/** File contents, keyed by path under the content directory. */
export type SourceFiles = Record<string, string | Uint8Array>;

const temporaryRoot = mkdtempSync(path.join(tmpdir(), "content-test-"));
after(() => rmSync(temporaryRoot, { recursive: true }));

/** Writes `files` under `content/` in a new temporary directory, and returns that directory. */
export function createProject(files: SourceFiles): string {
  const projectDirectory = mkdtempSync(path.join(temporaryRoot, "project-"));
  for (const [relativePath, contents] of Object.entries(files)) {
    const filePath = path.join(projectDirectory, "content", relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
  return projectDirectory;
}

export const loadFiles = (files: SourceFiles, lock: Ledger = {}) => loadBank([createProject(files)], lock);

export function getFirst<Item>(items: Item[]): Item {
  const [first] = items;
  assert.ok(first !== undefined, "expected at least one item");
  return first;
}

export const loadQuestion = (text: string) => getFirst(getFirst(loadFiles({ "sample.md": text }).questionFiles).questions);

/** Parse errors and per-file rule problems, as `content:check <path>` reports them. */
export async function checkFile(contents: string | Uint8Array, filePath = "sample.md"): Promise<Problem[]> {
  const bank = loadFiles({ [filePath]: contents });
  return [...bank.problems, ...(await fileProblems(bank))];
}

/** Replaces the first occurrence of `search`, and fails if there is none. */
export function replaceText(text: string, search: string, replacement: string): string {
  assert.ok(text.includes(search), `the sample does not contain ${search}`);
  return text.replace(search, () => replacement);
}

/** Asserts that `expected` matches the "rule message" of a problem that fails the check. */
export function assertProblem(problems: Problem[], expected: RegExp) {
  const errors = problems.filter((problem) => !problem.warning);
  assert.match(errors.map(({ rule, message }) => `${rule} ${message}`).join("\n"), expected);
}

type PlantedFault = [description: string, search: string, replacement: string, expected: RegExp];

/** Declares one test that `sample` passes, and one test per fault that the edited sample fails. */
export function testSample(sample: string, faults: PlantedFault[], filePath?: string) {
  void test("accepts the valid sample", async () => assert.deepEqual(await checkFile(sample, filePath), []));
  for (const [description, search, replacement, expected] of faults) {
    void test(`rejects ${description}`, async () => {
      assertProblem(await checkFile(replaceText(sample, search, replacement), filePath), expected);
    });
  }
}
