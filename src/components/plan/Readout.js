import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "@/src/components/ui";
import { useHoverVerdict } from "@/src/hooks/useSlotVerdict";
import { wordReason } from "@/src/i18n/wordReason";
import { TOUCH, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { leadingReason } from "@/src/verdict/groupFindings";
import { lookOfReason } from "@/src/verdict/shading";
import { InHand } from "./InHand";

/** Says why for the slot under the finger or the finding in focus. Its height is fixed, so the grid never shifts under a drag. */
export function Readout({ scene, frame, focus, tall, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { verdict, obstacle } = useHoverVerdict(scene);
  const reason = verdict ? leadingReason(verdict) : focus?.reason;

  function content() {
    const why = reason && (
      <Text kind="label" tone={lookOfReason(reason)} grow={Boolean(focus)}>
        {wordReason(t, reason).text}
      </Text>
    );
    if (why && focus) {
      return (
        <Touchable style={styles.finding} onPress={() => onOpen(focus.cells[0])} testID="open-finding">
          {why}
          <Icon name="chevron-forward" tone="muted" />
        </Touchable>
      );
    }
    if (why) return why;
    if (verdict)
      return (
        <Text kind="label" tone="green">
          {t("verdict.allPassed")}
        </Text>
      );
    if (obstacle) return <Text kind="label">{t(`invalid.${obstacle}`)}</Text>;
    if (scene.selected) return <InHand scene={scene} blocks={frame.levels.map(({ block }) => block)} />;
    return <Text kind="small">{t("bay.hint")}</Text>;
  }

  return (
    <View style={[styles.readout, tall && styles.tall]} testID="readout">
      <ScrollView contentContainerStyle={styles.content}>{content()}</ScrollView>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    readout: {
      height: 60,
      marginTop: space.xs,
      backgroundColor: palette.card,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: palette.border,
    },
    tall: { height: 92 },
    finding: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.xs },
    content: { flexGrow: 1, justifyContent: "center", paddingStart: space.lg, paddingEnd: space.xs },
  }),
);
