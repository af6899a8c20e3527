import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { Direction } from "./Direction";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Text } from "./Text";

/** Shown while it is mounted. It does not animate, since iOS cannot open one sheet while another is closing. */
export function Sheet({ title, titleKind = "title", badge, footer, onClose, children, testID }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <Direction style={styles.scrim}>
        <Pressable style={StyleSheet.absoluteFill} onPress={onClose} accessible={false} tabIndex={-1} />
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, { marginTop: insets.top + space.xxl }]}>
          <View style={[styles.sheet, { paddingBottom: insets.bottom + space.md }]} testID={testID}>
            <Inline style={styles.header}>
              <Inline wrap grow>
                <Text kind={titleKind} role="heading">
                  {title}
                </Text>
                {badge}
              </Inline>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} testID="close-sheet" />
            </Inline>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            {footer && (
              <Inline wrap style={styles.footer}>
                {footer}
              </Inline>
            )}
          </View>
        </KeyboardAvoidingView>
      </Direction>
    </Modal>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: palette.scrim },
    frame: { width: "100%", maxWidth: 560, flexShrink: 1 },
    sheet: {
      flexShrink: 1,
      backgroundColor: palette.page,
      borderTopLeftRadius: corner.xl,
      borderTopRightRadius: corner.xl,
      borderTopWidth: 1,
      borderColor: palette.outline,
    },
    header: { paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.xs },
    content: { gap: space.sm, paddingHorizontal: space.lg },
    footer: { paddingHorizontal: space.lg, paddingTop: space.md },
  }),
);
