import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "@/src/components/ui";
import { usePhoto } from "@/src/hooks/usePhoto";
import { corner } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";

export function Photo({ name, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, missing } = usePhoto(name);
  return (
    <Touchable style={styles.frame} aria-label={t("checklist.removePhoto")} onPress={onRemove} testID="photo">
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {missing && (
        <Text kind="label" tone="red" centred>
          {t("refusal.photoMissing")}
        </Text>
      )}
      <View style={styles.corner}>
        <Icon name="close" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: {
      width: 88,
      height: 88,
      justifyContent: "center",
      borderRadius: corner.md,
      overflow: "hidden",
      backgroundColor: palette.inset,
    },
    corner: { position: "absolute", top: 2, end: 2, borderRadius: corner.sm, backgroundColor: palette.card },
  }),
);
