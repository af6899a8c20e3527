import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { cellOf } from "@/src/cargo/container";
import { BayGrid } from "@/src/components/plan/BayGrid";
import { BayStrip } from "@/src/components/plan/BayStrip";
import { DragLabel } from "@/src/components/plan/DragLabel";
import { OccupantSheet } from "@/src/components/plan/OccupantSheet";
import { Readout } from "@/src/components/plan/Readout";
import { Tray } from "@/src/components/plan/Tray";
import { TrySlotSheet } from "@/src/components/plan/TrySlotSheet";
import { UndoButton } from "@/src/components/plan/UndoButton";
import { IconButton, Inline, Screen, Stack } from "@/src/components/ui";
import { useBay } from "@/src/hooks/useBay";
import { useBayViewport } from "@/src/hooks/useBayViewport";
import { useDrag } from "@/src/hooks/useDrag";
import { useLandscape, useMeasured } from "@/src/hooks/useLayout";
import { useSelect } from "@/src/hooks/usePlan";
import { useSlotTap } from "@/src/hooks/useSlotTap";
import { joined, wordBay, wordHoldOf } from "@/src/i18n/wordCargo";
import { TOUCH, space } from "@/src/theme/tokens";
import { sizeOfBay } from "@/src/vessel/slot";

const SIDE_WIDTH = 240;

export function BayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const landscape = useLandscape();
  const select = useSelect();
  const { scene, frame, focus, showBay } = useBay(route.params);
  const [room, onMeasure] = useMeasured();
  const viewport = useBayViewport(frame, room ?? { width: 0, height: 0 }, focus?.cells[0]);
  const drag = useDrag(viewport);
  const { sheet, tap, type, close } = useSlotTap(scene);

  const zoom = (
    <>
      <IconButton icon="remove-circle-outline" label={t("bay.zoomOut")} onPress={viewport.zoomOut} testID="zoom-out" />
      <IconButton icon="add-circle-outline" label={t("bay.zoomIn")} onPress={viewport.zoomIn} testID="zoom-in" />
    </>
  );
  const actions = (
    <>
      {landscape && zoom}
      <IconButton icon="keypad-outline" label={t("bay.typeSlot")} onPress={type} testID="type-slot" />
      <UndoButton />
      <IconButton
        icon="boat-outline"
        label={t("plan.general")}
        onPress={() => navigation.popTo("Tabs", { screen: "Plan" })}
        testID="general-plan"
      />
    </>
  );
  const strip = <BayStrip scene={scene} current={frame.bay} onChoose={showBay} />;
  const readout = <Readout scene={scene} frame={frame} focus={focus} tall={landscape} onOpen={tap} />;
  const tray = <Tray scene={scene} drag={drag} upright={landscape} onAdd={() => navigation.navigate("Entry", {})} />;

  const pickUp = (container) => {
    showBay(cellOf(container).bay);
    select(container.key);
  };
  const placedAt = ({ bay }) => {
    close();
    showBay(bay);
  };

  return (
    <View style={styles.fill}>
      <Screen
        fixed
        wide
        overline={joined(`${sizeOfBay(frame.bay)}'`, wordHoldOf(t, scene.survey.plan.vessel, frame.bay))}
        title={wordBay(t, frame.bay)}
        actions={actions}
        toastStyle={[styles.overReadout, landscape && styles.atSide]}
        footer={
          !landscape && (
            <Inline gap="none">
              {tray}
              {zoom}
            </Inline>
          )
        }
      >
        {!landscape && strip}
        {!landscape && readout}
        <Inline grow gap="none" align="stretch">
          <BayGrid
            scene={scene}
            frame={frame}
            focus={focus}
            viewport={viewport}
            drag={drag}
            onMeasure={onMeasure}
            onTap={tap}
            onLift={showBay}
          />
          {landscape && (
            <Stack gap="xs" style={styles.side}>
              {strip}
              {readout}
              {tray}
            </Stack>
          )}
        </Inline>
      </Screen>
      <DragLabel scene={scene} drag={drag} />
      {sheet?.containers && (
        <OccupantSheet survey={scene.survey} containers={sheet.containers} onPickUp={pickUp} onClose={close} />
      )}
      {sheet && !sheet.containers && (
        <TrySlotSheet scene={scene} tapped={sheet.tapped} onPlace={placedAt} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  side: { width: SIDE_WIDTH, paddingEnd: space.sm },
  // A toast must not cover slots.
  overReadout: { top: TOUCH + space.sm, bottom: "auto" },
  atSide: { start: "auto", end: space.sm, width: SIDE_WIDTH - space.sm },
});
