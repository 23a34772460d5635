import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";
import { RaisedButton } from "@/components/kit";
import { formatFullDay } from "@/lib/format-time";
import { dayOf, localNoon } from "@/rules/calendar";
import { usePalette } from "@/theme";
import type { DateFieldProps } from "./date-field";

/** An inline calendar on iOS, and a button that opens the system dialog on Android. */
export function NativeDateField({
  label,
  value,
  defaultDay,
  minimumDay,
  maximumDay,
  onChange,
}: DateFieldProps) {
  const { brand } = usePalette().tones;
  const pickerProps = {
    mode: "date",
    value: localNoon(value ?? defaultDay),
    minimumDate: localNoon(minimumDay),
    maximumDate: localNoon(maximumDay),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  } as const;

  if (Platform.OS === "android") {
    return (
      <RaisedButton
        secondary
        icon="calendar"
        label={value ? formatFullDay(value) : "Pick a date"}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  // The iOS calendar always shows a selected day, so it is mounted only once there is a value.
  if (!value)
    return (
      <RaisedButton secondary icon="calendar" label="Pick a date" onPress={() => onChange(defaultDay)} />
    );
  return (
    <DateTimePicker
      {...pickerProps}
      display="inline"
      accessibilityLabel={label}
      accentColor={brand.text}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
