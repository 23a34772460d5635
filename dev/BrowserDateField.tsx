import type { DateFieldProps } from "@/device/date-field";
import { corner, face, space, usePalette } from "@/theme";

export function BrowserDateField({ label, value, minimumDay, maximumDay, onChange }: DateFieldProps) {
  const { ink, inkSoft, panel, control } = usePalette();
  return (
    <label style={{ display: "grid", gap: space.xs, fontFamily: face.bold, fontSize: 14, color: inkSoft }}>
      {label}
      <input
        type="date"
        min={minimumDay}
        max={maximumDay}
        defaultValue={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          padding: space.md,
          border: `2px solid ${control}`,
          borderRadius: corner.md,
          background: panel,
          color: ink,
          colorScheme: "light dark",
          fontFamily: face.bold,
          fontSize: 18,
        }}
      />
    </label>
  );
}
