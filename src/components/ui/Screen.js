import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLUMN_WIDTH, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { ScreenHeader } from "./ScreenHeader";
import { Stack } from "./Stack";
import { StorageBanner } from "./StorageBanner";
import { Toast } from "./Toast";

/** A `tab` has no way back. `fixed` content scrolls by itself, and `wide` content fills a tablet. */
export function Screen({ tab, fixed, wide, footer, toastStyle, children, ...header }) {
  const styles = useStyles();
  const focused = useIsFocused();
  return (
    <SafeAreaView style={styles.page} edges={["top", "left", "right", ...(tab ? [] : ["bottom"])]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !wide && styles.column]}>
        <ScreenHeader back={!tab} {...header} />
        {focused && <StorageBanner />}
        <View style={styles.fill}>
          {fixed ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {focused && <Toast style={toastStyle} />}
        </View>
        {footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    fill: { flex: 1 },
    column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
    content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxxl },
    footer: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.border },
  }),
);
