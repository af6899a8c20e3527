import { StyleSheet, TextInput } from "react-native";
import { joined } from "@/src/i18n/wordCargo";
import { FONTS } from "@/src/theme/fonts";
import { TOUCH, corner, space } from "@/src/theme/tokens";
import { themed, usePalette } from "@/src/theme/usePalette";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** A text input. A `code` is typed in capitals with no spelling help. A `bare` field shows its label inside. */
export function Field({ label, value, onChange, error, warning, hint, code, bare, grow, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const remark = error || warning || hint;
  return (
    <Stack gap="xs" grow={grow}>
      {!bare && (
        <Text kind="label" tone="secondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        value={value ?? ""}
        onChangeText={onChange}
        placeholder={bare ? joined(label) : undefined}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.dark ? "dark" : "light"}
        autoCapitalize={code ? "characters" : "sentences"}
        autoCorrect={!code}
        style={[styles.input, code && styles.code, error && styles.invalid]}
        {...props}
      />
      {Boolean(remark) && (
        <Text kind="small" tone={error ? "red" : warning ? "amber" : "muted"} role={error ? "alert" : undefined}>
          {remark}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    input: {
      minHeight: TOUCH,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: corner.md,
      backgroundColor: palette.card,
      color: palette.ink,
      fontFamily: FONTS.regular,
      fontSize: 16,
    },
    code: { fontFamily: FONTS.mono },
    invalid: { borderColor: palette.red },
  }),
);
