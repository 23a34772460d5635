import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { createProject, replaceText, type SourceFiles } from "./support/harness";
import { MATH_FILE, MATH_PATH, PROMPT_FILE, SAMPLE_FILES } from "./support/samples";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const BROKEN_FILES = { [MATH_PATH]: replaceText(MATH_FILE, "[x]", "[ ]") };

function createSampleProject(changedFiles: SourceFiles = {}): string {
  const projectDirectory = createProject({ ...SAMPLE_FILES, "lock.json": "{}", "solves.json": "{}", ...changedFiles });
  // The build hashes these directories to decide whether the bundle is stale.
  for (const directory of ["tools/content", "src/catalog"]) mkdirSync(path.join(projectDirectory, directory), { recursive: true });
  return projectDirectory;
}

function runCommand(projectDirectory: string, name: string, ...commandArguments: string[]) {
  const tsxArguments = [require.resolve("tsx/cli"), "--tsconfig", path.join(REPOSITORY_ROOT, "tsconfig.json")];
  const script = path.join(REPOSITORY_ROOT, "tools/content", `${name}.ts`);
  return spawnSync(process.execPath, [...tsxArguments, script, ...commandArguments], { cwd: projectDirectory, encoding: "utf8" });
}

const readLedgerIds = (projectDirectory: string, name: string) =>
  Object.keys(JSON.parse(readFileSync(path.join(projectDirectory, "content", `${name}.json`), "utf8")));

void test("check with a path applies only the per-file rules", () => {
  const { status, stdout } = runCommand(createSampleProject(), "check", "content");
  assert.equal(status, 0);
  assert.match(stdout, /7 questions, 1 passages, 1 lessons, 3 cards, 2 prompt pairs, 0 problems/);
});

void test("check without a path also applies the whole-bank rules", () => {
  const { status, stderr } = runCommand(createSampleProject(), "check");
  const rules = new Set(stderr.match(/(?<=^content\S*:\d+ )\S+/gm));
  assert.equal(status, 1);
  assert.deepEqual([...rules].sort(), ["clones", "coverage", "forms", "lock", "second-solve"]);
});

void test("build writes the bundle", () => {
  const projectDirectory = createSampleProject();
  assert.equal(runCommand(projectDirectory, "build").status, 0);
  assert.ok(existsSync(path.join(projectDirectory, "src/catalog/bundle/prompts-upper.json")));
});

void test("build fails on a broken file with its path, line and cause", () => {
  const { status, stderr } = runCommand(createSampleProject(BROKEN_FILES), "build");
  assert.equal(status, 1);
  assert.match(stderr, /percents-1\.md:6 shape m-9001: has 0 choices marked/);
});

void test("build fails on a prompt pair whose two prompts have merged", () => {
  const projectDirectory = createSampleProject({ "middle/prompts.md": replaceText(PROMPT_FILE, "- personal:", "personal:") });
  const { status, stderr } = runCommand(projectDirectory, "build");
  assert.equal(status, 1);
  assert.match(stderr, /prompts\.md:5 prompts m-w01: has story,/);
});

void test("lock records every question, lesson, card and prompt pair", () => {
  const projectDirectory = createSampleProject();
  runCommand(projectDirectory, "lock");
  assert.equal(readLedgerIds(projectDirectory, "lock").length, 7 + 1 + 3 + 2);
});

void test("solve with the lessons directory prints only examples", () => {
  const { stdout } = runCommand(createSampleProject(), "solve", "content/lessons");
  assert.deepEqual(stdout.match(/(?<=^## )[^/]+/gm), ["lesson-fractions-1.1", "lesson-fractions-1.2"]);
});

void test("solve records only the responses that agree", () => {
  const projectDirectory = createSampleProject();
  const [valueTicket, optionTicket] = runCommand(projectDirectory, "solve", "content/lessons").stdout.match(/(?<=^## ).+/gm) ?? [];
  writeFileSync(path.join(projectDirectory, "answers.txt"), `${valueTicket} 12\n${optionTicket} A\n`);
  runCommand(projectDirectory, "solve", "--answers", "answers.txt");
  assert.deepEqual(readLedgerIds(projectDirectory, "solves"), ["lesson-fractions-1.1"]);
});

void test("export --blind prints questions without keys, notes or steps", () => {
  const { questions } = JSON.parse(runCommand(createSampleProject(), "export", "--blind").stdout);
  assert.deepEqual(Object.keys(questions[0]), ["id", "level", "section", "topicId", "skillId", "passageId", "difficulty", "stem", "choices"]);
});
