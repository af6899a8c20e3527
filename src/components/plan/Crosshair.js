import { StyleSheet, View } from "react-native";
import { pointOfSlot } from "@/src/drawing/bayFrame";
import { useSession } from "@/src/hooks/useApp";
import { themed } from "@/src/theme/usePalette";

/** Lines along the row and the tier under the finger, which show past the finger itself. */
export function Crosshair({ frame, viewport: { cellWidth, cellHeight, width, height } }) {
  const styles = useStyles();
  const hover = useSession((state) => state.hover);
  if (!hover) return null;
  const { x, y } = pointOfSlot(frame, hover);
  return (
    <>
      <View style={[styles.band, { width: cellWidth, height, transform: [{ translateX: x * cellWidth }] }]} />
      <View style={[styles.band, { width, height: cellHeight, transform: [{ translateY: y * cellHeight }] }]} />
    </>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    band: { position: "absolute", left: 0, top: 0, borderWidth: 2, borderColor: palette.accent, pointerEvents: "none" },
  }),
);
