import { ActivityIndicator, StyleSheet } from "react-native";
import { TOUCH, corner, space } from "@/src/theme/tokens";
import { themed, usePalette } from "@/src/theme/usePalette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = { primary: "onInk", danger: "onInk", outline: "ink", quiet: "accent" };

export function Button({ label, icon, kind = "outline", busy, disabled, grow, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      style={[styles.button, styles[kind], grow && styles.grow]}
      disabled={Boolean(disabled || busy)}
      aria-busy={Boolean(busy)}
      {...props}
    >
      {busy ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} size={18} />}
      <Text kind="strong" tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH,
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
      borderRadius: corner.md,
    },
    primary: { backgroundColor: palette.ink },
    danger: { backgroundColor: palette.slots.red },
    outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
    grow: { flexGrow: 1, flexShrink: 1 },
  }),
);
