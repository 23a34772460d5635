import { listSettingRows, putEditableRow } from "@/storage/editable-rows";
import { command, view, type UseCaseContext } from "./study";

export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 };

export interface StudySettings {
  extraTime: boolean;
  hideTimer: boolean;
  showHints: boolean;
  /** Multiplies the system's font scale. */
  textScale: number;
}

export const DEFAULT_SETTINGS: StudySettings = {
  extraTime: false,
  hideTimer: false,
  showHints: true,
  textScale: TEXT_SCALES.standard,
};

export async function readSettings({ sql }: UseCaseContext): Promise<StudySettings> {
  // Sync can deliver a name or a type that only a newer version of the app knows.
  const knownRows = (await listSettingRows(sql)).filter(
    ({ name, value }) => typeof value === typeof DEFAULT_SETTINGS[name as keyof StudySettings],
  );
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(knownRows.map(({ name, value }) => [name, value])) };
}

export const loadSettings = view(readSettings);

export const updateSettings = command(async (context, changes: Partial<StudySettings>) => {
  for (const [name, value] of Object.entries(changes))
    await putEditableRow(context, "settings", { name, value });
});
