import { StyleSheet, View } from "react-native";
import { Card, Direction, LongList } from "@/src/components/ui";
import { sectionTotals, stackLook } from "@/src/drawing/bayTotals";
import { planLayout } from "@/src/drawing/planLayout";
import { useLandscape, useMeasured } from "@/src/hooks/useLayout";
import { useScene } from "@/src/hooks/usePlan";
import { space } from "@/src/theme/tokens";
import { InHand } from "./InHand";
import { PlanSummary } from "./PlanSummary";
import { PlanTasks } from "./PlanTasks";
import { SectionPlan } from "./SectionPlan";
import { SectionRow } from "./SectionRow";
import { ShipStrip } from "./ShipStrip";

/** The whole ship: a strip and a list in portrait, and every bay's cross-section in landscape. */
export function GeneralPlan({ onOpen }) {
  const scene = useScene();
  const landscape = useLandscape();
  const [size, onLayout] = useMeasured();
  const { survey, selected } = scene;
  const layout = landscape && size && planLayout(survey.ship, size.width);
  const Section = layout ? SectionPlan : SectionRow;

  const header = (
    <Direction style={styles.header}>
      {!selected && <PlanSummary survey={survey} />}
      {!landscape && (
        <ShipStrip
          vessel={survey.plan.vessel}
          lookOf={({ bay }, level) => stackLook(scene, bay, level)}
          onOpen={onOpen}
        />
      )}
      {!selected && <PlanTasks survey={survey} />}
    </Direction>
  );

  return (
    <View style={styles.fill} onLayout={onLayout}>
      {selected && (
        <View style={styles.inHand}>
          <Card>
            <InHand scene={scene} blocks={survey.ship.blocks} />
          </Card>
        </View>
      )}
      {size && (
        <Direction fixed={landscape} style={styles.fill}>
          <LongList
            key={layout?.columns}
            numColumns={layout?.columns}
            drawDistance={60}
            items={sectionTotals(survey)}
            keyOf={({ bay }) => bay}
            header={header}
            render={(section) => <Section scene={scene} section={section} layout={layout} onOpen={onOpen} />}
          />
        </Direction>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.sm },
  inHand: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
