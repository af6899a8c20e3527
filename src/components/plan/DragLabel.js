import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Direction } from "@/src/components/ui";
import { useSession } from "@/src/hooks/useApp";
import { corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { HoveredSlot } from "./HoveredSlot";
import { ROW_SCALE } from "./Scale";

const WIDTH = 148;
const ABOVE_FINGER = 104;
const ABOVE_READOUT = 140;

/** Rides above the finger, with the slot under it and that slot's verdict. */
export function DragLabel({ scene, drag: { fingerX, fingerY, gridTop } }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const dragging = useSession((state) => state.dragging);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(0, Math.min(width - WIDTH, fingerX.get() - WIDTH / 2)) },
      // Over the top tiers it hops above the readout, which holds the reason.
      {
        translateY: Math.max(
          0,
          fingerY.get() - ABOVE_FINGER < gridTop.get() - ROW_SCALE
            ? gridTop.get() - ABOVE_READOUT
            : fingerY.get() - ABOVE_FINGER,
        ),
      },
    ],
  }));
  if (!dragging || !scene.selected) return null;
  return (
    <Direction fixed style={styles.layer}>
      <Animated.View style={[styles.label, position]} testID="drag-label">
        <HoveredSlot scene={scene} />
      </Animated.View>
    </Direction>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    layer: { position: "absolute", inset: 0, pointerEvents: "none", overflow: "hidden" },
    label: {
      width: WIDTH,
      alignItems: "center",
      padding: space.xs,
      borderRadius: corner.md,
      borderWidth: 2,
      borderColor: palette.ink,
      backgroundColor: palette.card,
    },
  }),
);
