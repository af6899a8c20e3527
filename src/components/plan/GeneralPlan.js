import { StyleSheet, View } from "react-native";
import { Direction, LongList } from "@/src/components/ui";
import { sectionTotals, stackLook } from "@/src/drawing/bayTotals";
import { planLayout } from "@/src/drawing/planLayout";
import { useLandscape, useMeasured } from "@/src/hooks/useLayout";
import { useScene } from "@/src/hooks/usePlan";
import { space } from "@/src/theme/tokens";
import { PlanLinks } from "./PlanLinks";
import { PlanStatus } from "./PlanStatus";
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
  const layout = landscape && size && planLayout(survey.ship, size);
  const Section = layout ? SectionPlan : SectionRow;

  const header = (
    <Direction style={styles.header}>
      {!landscape && (
        <ShipStrip
          vessel={survey.plan.vessel}
          lookOf={({ bay }, level) => stackLook(scene, bay, level)}
          onOpen={onOpen}
        />
      )}
      {!selected && <PlanTasks survey={survey} />}
      {!selected && !landscape && <PlanLinks />}
    </Direction>
  );
  const footer = landscape && (
    <Direction style={styles.footer}>
      <PlanLinks />
    </Direction>
  );

  return (
    <View style={styles.fill} onLayout={onLayout}>
      {!landscape && <PlanStatus />}
      {size && (
        <Direction fixed={landscape} style={styles.fill}>
          <LongList
            key={layout?.columns}
            numColumns={layout?.columns}
            drawDistance={60}
            items={sectionTotals(survey)}
            keyOf={({ bay }) => bay}
            header={header}
            ListFooterComponent={footer || null}
            render={(section) => <Section scene={scene} section={section} layout={layout} onOpen={onOpen} />}
          />
        </Direction>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, header: { gap: space.sm }, footer: { padding: space.xs } });
