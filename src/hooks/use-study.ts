import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import type { Profile } from "@/storage/schema";
import { loadAccess } from "@/study/access";
import { loadInk, loadResults } from "@/study/attempt-view";
import { loadDoneLessons } from "@/study/lessons";
import { loadProfile } from "@/study/profile";
import { DEFAULT_SETTINGS, loadSettings } from "@/study/settings";
import type { Study } from "@/study/study";
import { useServices } from "./services";

type UseCase<Args extends unknown[], Result> = (study: Study, ...args: Args) => Promise<Result>;

export const STUDY_MUTATION_KEY = ["study"];

export function createStudyQuery<Args extends unknown[], Result>(
  study: Study,
  name: string,
  load: UseCase<Args, Result>,
  args: Args,
) {
  return { queryKey: [name, ...args], queryFn: () => load(study, ...args) };
}

async function loadStudent(study: Study) {
  return { profile: await loadProfile(study), settings: await loadSettings(study) };
}

export const createStudentQuery = (study: Study) => createStudyQuery(study, "student", loadStudent, []);

/** Every database write invalidates every query. An unfocused screen refetches only when it regains focus. */
export function useStudyQuery<Args extends unknown[], Result>(
  name: string,
  load: UseCase<Args, Result>,
  args: Args,
  { keepPrevious = false } = {},
) {
  const { study } = useServices();
  return useQuery({
    ...createStudyQuery(study, name, load, args),
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** `onSuccess` is skipped after unmount. A rejection shows the app-wide "Not saved" banner. */
export function useStudyMutation<Args extends unknown[], Result>(
  execute: UseCase<Args, Result>,
  onSuccess?: (result: Result) => void,
) {
  const { study } = useServices();
  const { mutate } = useMutation({
    mutationKey: STUDY_MUTATION_KEY,
    mutationFn: (args: Args) => execute(study, ...args),
  });
  return (...args: Args) => mutate(args, { onSuccess: (result) => onSuccess?.(result) });
}

export const StudentProfileContext = createContext<Profile | null>(null);

export function useStudentProfile(): Profile {
  const profile = useContext(StudentProfileContext);
  if (!profile) throw new Error("useStudentProfile was called outside StudentProfileContext.");
  return profile;
}

export const SettingsContext = createContext(DEFAULT_SETTINGS);

export const useSettings = () => useContext(SettingsContext);

export const useAccess = () => useStudyQuery("access", loadAccess, []);

export const useResults = (attemptId: string) => useStudyQuery("results", loadResults, [attemptId]);

export const useSavedInk = (responseId: string) => useStudyQuery("ink", loadInk, [responseId]);

export const useDoneLessons = () => useStudyQuery("doneLessons", loadDoneLessons, []);
