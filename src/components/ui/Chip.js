import { StyleSheet } from "react-native";
import { corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function Chip({ label, selected, kind = "strong", role = "checkbox", grow, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={Boolean(selected)}
      style={[styles.chip, selected && styles.selected, grow && styles.grow]}
      hitSlop={2}
      {...props}
    >
      <Text kind={kind} tone={selected ? "onInk" : "secondary"} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    chip: {
      minHeight: 44,
      minWidth: 44,
      maxWidth: "100%",
      justifyContent: "center",
      paddingHorizontal: space.md,
      borderRadius: corner.sm,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    selected: { backgroundColor: palette.ink, borderColor: palette.ink },
    grow: { flexGrow: 1 },
  }),
);
