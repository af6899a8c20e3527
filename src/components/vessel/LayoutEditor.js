import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SideView } from "@/src/components/plan/SideView";
import { Direction, Icon, Touchable } from "@/src/components/ui";
import { sideFrame } from "@/src/drawing/sideFrame";
import { wordBay } from "@/src/i18n/wordCargo";
import { themed } from "@/src/theme/usePalette";
import { twoDigits } from "@/src/vessel/slot";

const UNIT = 44;
const HEIGHT = 132;
const DECK = 64;

/** The side view at a size for fingers: above deck a tap opens a bay, and below it a tap between bays sets a bulkhead. */
export function LayoutEditor({ vessel, onBay, onBulkhead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef(null);
  const frame = sideFrame(vessel);
  const joints = frame.columns.slice(1).map((ahead, at) => ({ ahead, astern: frame.columns[at] }));
  return (
    <Direction fixed>
      <ScrollView ref={scroller} horizontal onLayout={() => scroller.current.scrollToEnd({ animated: false })}>
        <View>
          <SideView
            frame={frame}
            width={frame.width * UNIT}
            height={HEIGHT}
            lookOf={({ bays }) => vessel.unseenBays.includes(bays[0]) && "amber"}
          />
          {frame.columns.map(({ bay, bays, left }) => (
            <Touchable
              key={bay}
              aria-label={wordBay(t, bay)}
              style={[styles.target, { left: left * UNIT }]}
              onPress={() => onBay(bays[0])}
              testID={`edit-bay-${bay}`}
            />
          ))}
          {joints
            .filter(({ ahead, astern }) => ahead.hold && astern.hold)
            .map(({ ahead, astern }) => (
              <Touchable
                key={ahead.bay}
                role="checkbox"
                aria-checked={ahead.hold !== astern.hold}
                aria-label={t("vessel.bulkhead", { a: twoDigits(ahead.bay), b: twoDigits(astern.bay) })}
                style={[styles.target, styles.joint, { left: (ahead.left - 0.5) * UNIT }]}
                onPress={() => onBulkhead(ahead.bays.at(-1))}
                testID={`bulkhead-${ahead.bay}`}
              >
                <View style={styles.knob}>
                  <Icon
                    name={ahead.hold === astern.hold ? "add-circle-outline" : "remove-circle"}
                    tone={ahead.hold === astern.hold ? "muted" : "ink"}
                    size={18}
                  />
                </View>
              </Touchable>
            ))}
        </View>
      </ScrollView>
    </Direction>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    target: { position: "absolute", top: 0, width: UNIT, height: DECK },
    joint: { top: DECK, height: 52, alignItems: "center", justifyContent: "center" },
    knob: { borderRadius: 10, backgroundColor: palette.card },
  }),
);
