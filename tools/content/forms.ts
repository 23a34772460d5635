import path from "node:path";
import { sectionOfSkill, SKILL_IDS, SKILLS } from "@/catalog/topics";
import type { TestForm } from "@/catalog/types";
import { chunked, groupBy } from "@/rules/collections";
import { EXAM_LEVELS, SECONDS_PER_QUESTION, type ExamLevel, type FormSection, type SectionKind } from "@/rules/exam";
import { liveQuestions, type QuestionFile } from "./source";

const SECTION_FILES: [SectionKind, RegExp][] = [
  ["quant", /^quant-1$/],
  ["reading", /^reading-\d+$/],
  ["verbal", /^(synonyms|analogies)$/],
  ["quant", /^quant-2$/],
];

const PASSAGES_A_DRILL = 2;

const folderOf = ({ file }: QuestionFile) => path.basename(path.dirname(file));
const nameOf = ({ file }: QuestionFile) => path.parse(file).name;

function sectionOf(section: SectionKind, files: QuestionFile[]): FormSection {
  const synonymsFirst = [...files].sort((a, b) => Number(nameOf(a) === "analogies") - Number(nameOf(b) === "analogies"));
  const questionIds = liveQuestions(synonymsFirst).map((question) => question.id);
  return { section, questionIds, minutes: Math.ceil((questionIds.length * SECONDS_PER_QUESTION[section]) / 60) };
}

function drillsOf(level: ExamLevel, files: QuestionFile[]): TestForm[] {
  return SKILL_IDS.flatMap((skillId) => {
    const section = sectionOfSkill(skillId);
    const ofSkill = files.filter((file) => nameOf(file).replace(/-\d+$/, "") === skillId);
    return chunked(ofSkill, section === "reading" ? PASSAGES_A_DRILL : 1).map((drillFiles, at, drills) => ({
      id: `${level}-${skillId}-${at + 1}`,
      kind: "drill",
      level,
      title: SKILLS[skillId].name + (drills.length > 1 ? ` ${at + 1}` : ""),
      skillId,
      sections: [sectionOf(section, drillFiles)],
      free: true,
    }));
  });
}

function testOf(level: ExamLevel, folder: string, files: QuestionFile[]): TestForm[] {
  const sections = SECTION_FILES.map(([section, name]) => sectionOf(section, files.filter((file) => name.test(nameOf(file)))));
  const form = { id: `${level}-${folder}`, level, skillId: null, sections: sections.filter((section) => section.questionIds.length > 0) };
  const [name, number] = folder.split("-");
  if (name === "diagnostic") return [{ ...form, kind: "diagnostic", title: "Diagnostic", free: true }];
  if (name === "mini") return [{ ...form, kind: "mini", title: `Mini Test ${number}`, free: number === "1" }];
  return name === "test" ? [{ ...form, kind: "full", title: `Full Test ${number}`, free: false }] : [];
}

/** Forms follow from where the files are, so no list can drift from them. */
export function assembleForms(files: QuestionFile[]): TestForm[] {
  const forms = EXAM_LEVELS.flatMap((level) =>
    [...groupBy(files.filter((file) => file.level === level), folderOf)].flatMap(([folder, inFolder]) =>
      folder === "pool" ? drillsOf(level, inFolder) : testOf(level, folder, inFolder),
    ),
  );
  // A form whose questions are all retired must be neither offered nor counted.
  return forms.filter((form) => form.sections.some((section) => section.questionIds.length > 0));
}
