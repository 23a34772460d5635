import { createStudyQuery, useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import type { ExamLevel } from "@/rules/exam";
import { loadHome } from "@/study/home";
import type { Study } from "@/study/study";

const QUERY_NAME = "home";

export const createHomeQuery = (study: Study, level: ExamLevel) =>
  createStudyQuery(study, QUERY_NAME, loadHome, [level]);

export const useHome = () => useStudyQuery(QUERY_NAME, loadHome, [useStudentProfile().level]);
