import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Direction } from "@/src/components/ui";
import { useGridGesture } from "@/src/hooks/useGridGesture";
import { space } from "@/src/theme/tokens";
import { BayDrawing } from "./BayDrawing";
import { Crosshair } from "./Crosshair";
import { GapOverlay } from "./GapOverlay";
import { ROW_SCALE, Scale, TIER_SCALE } from "./Scale";

/** One bay that zooms and pans, while its scales stay at the edges. */
export function BayGrid({ scene, frame, focus, viewport, drag, onMeasure, onTap, onLift }) {
  const { t } = useTranslation();
  const { left, top, width, height, cellWidth, cellHeight } = viewport;
  const { attachGrid } = drag;
  const gesture = useGridGesture({ scene, viewport, drag, onTap, onLift });

  // A bay smaller than the screen is centred, and the scales follow it in.
  const drawing = useAnimatedStyle(() => ({ transform: [{ translateX: left.get() }, { translateY: top.get() }] }));
  const deckRows = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }, { translateY: Math.max(0, top.get()) }],
  }));
  const holdRows = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }, { translateY: -Math.max(0, top.get()) }],
  }));
  const tiers = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, left.get()) }, { translateY: top.get() }],
  }));

  return (
    <Direction fixed style={styles.frame} accessible role="img" aria-label={t("bay.gridLabel")}>
      <View style={styles.rowScales}>
        {frame.levels.map((level) => (
          <Animated.View
            key={level.block.onDeck}
            style={level.block.onDeck ? [styles.top, deckRows] : [styles.bottom, holdRows]}
          >
            <Scale frame={frame} level={level} cell={cellWidth} />
          </Animated.View>
        ))}
      </View>
      <View style={styles.tierScale}>
        <Animated.View style={[styles.top, tiers]}>
          <Scale frame={frame} cell={cellHeight} />
        </Animated.View>
      </View>
      <GestureDetector gesture={gesture}>
        <View style={styles.room} collapsable={false}>
          <View
            ref={attachGrid}
            style={StyleSheet.absoluteFill}
            onLayout={onMeasure}
            collapsable={false}
            testID="bay-grid"
          >
            <Animated.View style={[styles.top, { width, height }, drawing]}>
              {width > 0 && <BayDrawing scene={scene} frame={frame} cellWidth={cellWidth} cellHeight={cellHeight} />}
              {focus && <GapOverlay cells={focus.cells} frame={frame} viewport={viewport} />}
              <Crosshair frame={frame} viewport={viewport} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </Direction>
  );
}

const clipped = { position: "absolute", overflow: "hidden" };

const styles = StyleSheet.create({
  frame: { flex: 1 },
  room: { ...clipped, left: TIER_SCALE, right: space.xs, top: ROW_SCALE, bottom: ROW_SCALE },
  rowScales: { ...clipped, left: TIER_SCALE, right: space.xs, top: 0, bottom: 0 },
  tierScale: { ...clipped, left: 0, right: 0, top: ROW_SCALE, bottom: ROW_SCALE },
  top: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
  bottom: { position: "absolute", left: 0, bottom: 0 },
});
