import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { Card, Chip, Choice, Inline, Notice, Text } from "@/src/components/ui";
import { wordUnNo } from "@/src/i18n/wordCargo";
import { toggled } from "@/src/lib/collections";

export function ScanResult({ result: { imageUri, text, unNos, classes }, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Image source={{ uri: imageUri }} style={styles.photo} resizeMode="contain" aria-hidden />
      {unNos.length === 0 && <Notice tone="amber" text={t("scan.nothing")} />}
      <Inline wrap gap="xs" testID="scanned-numbers">
        {unNos.map((unNo) => (
          <Chip
            key={unNo}
            kind="mono"
            label={wordUnNo(unNo)}
            selected={chosen.unNos.includes(unNo)}
            onPress={() => onChoose({ unNos: toggled(chosen.unNos, unNo).slice(-2) })}
          />
        ))}
      </Inline>
      {classes.length > 0 && (
        <Choice
          kind="mono"
          label={t("entry.class")}
          options={classes}
          value={chosen.hazardClass}
          onChange={(picked) => onChoose({ hazardClass: picked === chosen.hazardClass ? null : picked })}
        />
      )}
      <Text kind="small" numberOfLines={6} selectable>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { height: 120 } });
