import { StyleSheet, View } from "react-native";
import { useScene } from "@/src/hooks/usePlan";
import { space } from "@/src/theme/tokens";
import { InHand } from "./InHand";
import { PlanSummary } from "./PlanSummary";

/** The plan's counts, or the whole ship's room for the container in hand. */
export function PlanStatus({ inHeader }) {
  const scene = useScene();
  return (
    <View style={inHeader ? styles.inHeader : styles.underHeader}>
      {scene.selected ? (
        <InHand scene={scene} blocks={scene.survey.ship.blocks} />
      ) : (
        <PlanSummary survey={scene.survey} wrap={!inHeader} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inHeader: { flex: 2, paddingHorizontal: space.sm },
  underHeader: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
