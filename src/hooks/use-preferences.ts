import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SectionKind } from "@/rules/exam";
import type { StackParams } from "./navigation";

export type PadSize = "closed" | "short" | "tall";

interface Preferences {
  padSizes: Record<SectionKind, PadSize>;
  /** The top route of the stack, restored at launch after the app was killed. */
  lastRoute: { name: keyof StackParams; params?: object } | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  padSizes: { quant: "short", reading: "closed", verbal: "closed" },
  lastRoute: null,
};

/** Device-local UI state. It is never synced. */
export const usePreferences = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: "quarterpoint.preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const setPreferences = (changes: Partial<Preferences>): void => void usePreferences.setState(changes);

export const resetPreferences = (): void => setPreferences(DEFAULT_PREFERENCES);
