import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Inline, Text, Touchable } from "@/src/components/ui";
import { LookCounts } from "@/src/components/verdict/LookCounts";
import { bayFrame } from "@/src/drawing/bayFrame";
import { sectionCounts } from "@/src/drawing/bayTotals";
import { wordBay } from "@/src/i18n/wordCargo";
import { twoDigits } from "@/src/vessel/slot";
import { BayDrawing } from "./BayDrawing";

/** A 40' bay as a stowage plan prints it: its two 20' cross-sections side by side, hatch covers in line across the ship. */
export function SectionPlan({ scene, section, layout: { cell, hatchTop, height }, onOpen }) {
  const { t } = useTranslation();
  const { ship } = scene.survey;
  const frames = useMemo(() => section.bays.map((bay) => bayFrame(ship, bay)), [ship, section]);
  // A 40' in hand is shaded on the 40' bay, which then stands for both halves.
  const forty = useMemo(
    () => (scene.selected?.sizeFt === 40 ? [bayFrame(ship, section.bay)] : null),
    [scene, ship, section],
  );
  return (
    <Card gap="xs" testID={`section-${section.bay}`}>
      <Inline gap="xs" align="flex-start">
        {(forty ?? frames).map((frame, at) => (
          <Touchable key={at} style={styles.bay} aria-label={wordBay(t, frame.bay)} onPress={() => onOpen(frame.bay)}>
            <Text kind="monoSmall">
              {twoDigits(frame.bay) + (frame.bay === section.bay - 1 ? ` (${twoDigits(section.bay)})` : "")}
            </Text>
            <View style={{ height: height * cell, paddingTop: (hatchTop - frame.hatchTop) * cell }}>
              <BayDrawing scene={scene} frame={frame} cellWidth={cell} cellHeight={cell} />
            </View>
          </Touchable>
        ))}
      </Inline>
      <View style={styles.counts}>
        <LookCounts counts={sectionCounts(scene, section)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bay: { flex: 1, alignItems: "center", gap: 2 },
  counts: { minHeight: 22, alignItems: "center" },
});
