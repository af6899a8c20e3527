import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useToast } from "@/src/hooks/useToast";
import { TOUCH, corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { Button } from "./Button";
import { Inline } from "./Inline";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function Toast({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toast, dismiss } = useToast();
  if (!toast) return null;
  const undo = () => {
    dismiss();
    toast.undo();
  };
  return (
    <Inline gap="none" style={[styles.toast, style]} role="status" testID="toast">
      <Touchable style={styles.message} onPress={dismiss}>
        <Text kind="strong">{toast.text}</Text>
      </Touchable>
      {toast.undo && <Button kind="quiet" label={t("common.undo")} onPress={undo} />}
    </Inline>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    toast: {
      position: "absolute",
      bottom: space.sm,
      start: space.lg,
      end: space.lg,
      maxWidth: 420,
      borderRadius: corner.md,
      borderWidth: 2,
      borderColor: palette.ink,
      backgroundColor: palette.card,
    },
    message: {
      flex: 1,
      minHeight: TOUCH,
      justifyContent: "center",
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
    },
  }),
);
