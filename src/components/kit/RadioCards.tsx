import { Pressable, StyleSheet } from "react-native";
import { usePalette } from "@/theme";
import { AppText } from "../AppText";
import { Icon } from "./Icon";
import { Panel } from "./Panel";
import { Column, Row } from "./Stacks";

interface RadioCardsProps<Value> {
  label: string;
  options: readonly { value: Value; title: string; detail: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function RadioCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioCardsProps<Value>) {
  const { tones, control } = usePalette();
  return (
    <Column gap="md" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Panel tone={isSelected ? "brand" : undefined} tinted>
              <Row>
                <Column grow>
                  <AppText type="heading">{option.title}</AppText>
                  <AppText soft>{option.detail}</AppText>
                </Column>
                <Icon
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  size={28}
                  color={isSelected ? tones.brand.text : control}
                />
              </Row>
            </Panel>
          </Pressable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ translateY: 2 }] } });
