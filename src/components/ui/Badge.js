import { StyleSheet } from "react-native";
import { corner } from "@/src/theme/tokens";
import { usePalette } from "@/src/theme/usePalette";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";

export const LOOK_ICONS = {
  green: "checkmark-circle",
  amber: "help-circle",
  red: "close-circle",
  company: "remove-circle",
};

export function Badge({ label, tone = "secondary", kind = "label", ...props }) {
  const palette = usePalette();
  return (
    <Inline
      gap="xs"
      style={[
        styles.badge,
        { backgroundColor: palette.fills[tone], borderColor: palette[tone === "secondary" ? "border" : tone] },
      ]}
      {...props}
    >
      {LOOK_ICONS[tone] && <Icon name={LOOK_ICONS[tone]} tone={tone} size={14} />}
      <Text kind={kind} tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderWidth: 1, borderRadius: corner.sm, paddingHorizontal: 6, paddingVertical: 2 },
});
