import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

export const MENU_COLORS = {
  background: "#1D2126",
  control: "#30363E",
  text: "#F2F4F7",
  secondaryText: "#AAB3BF",
  accent: "#9CC7FF",
};

export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

/** Takes a full line of its section. */
export function MenuNote({ children }: { children: ReactNode }) {
  return <Text style={styles.note}>{children}</Text>;
}

type MenuButtonProps = { label: string; isSelected?: boolean; onPress: () => void };

export function MenuButton({ label, isSelected = false, onPress }: MenuButtonProps) {
  return (
    <Pressable
      role="button"
      hitSlop={4}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.buttonLabel, isSelected && styles.selectedButtonLabel]}>{label}</Text>
    </Pressable>
  );
}

/** A button for an asynchronous `run`, which shows its progress and its failure. */
export function MenuTaskButton({ label, run }: { label: string; run: () => Promise<void> }) {
  const [status, setStatus] = useState<"idle" | "running" | "done">("idle");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runTask() {
    if (status === "running") return;
    setStatus("running");
    setErrorMessage(null);
    try {
      await run();
      setStatus("done");
    } catch (error) {
      setStatus("idle");
      setErrorMessage(String(error));
    }
  }

  const suffix = { idle: "", running: " …", done: " ✓" }[status];
  return (
    <>
      <MenuButton label={label + suffix} onPress={runTask} />
      {errorMessage ? <MenuNote>{errorMessage}</MenuNote> : null}
    </>
  );
}

type MenuChoiceProps<Value> = {
  title: string;
  options: [label: string, value: Value][];
  value: Value;
  onChange: (value: Value) => void;
};

export function MenuChoice<Value>({ title, options, value, onChange }: MenuChoiceProps<Value>) {
  return (
    <MenuSection title={title}>
      {options.map(([label, optionValue]) => (
        <MenuButton
          key={label}
          label={label}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </MenuSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  sectionTitle: { color: MENU_COLORS.secondaryText, fontSize: 13, fontWeight: "600" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  note: { width: "100%", color: MENU_COLORS.text, fontSize: 13, lineHeight: 18 },
  button: {
    minHeight: 36,
    maxWidth: "100%",
    paddingHorizontal: 12,
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: MENU_COLORS.control,
  },
  selectedButton: { backgroundColor: MENU_COLORS.accent },
  pressedButton: { opacity: 0.6 },
  buttonLabel: { color: MENU_COLORS.text, fontSize: 14 },
  selectedButtonLabel: { color: MENU_COLORS.background, fontWeight: "600" },
});
