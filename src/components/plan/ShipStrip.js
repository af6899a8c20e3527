import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { sideFrame } from "@/src/drawing/sideFrame";
import { useMeasured } from "@/src/hooks/useLayout";
import { SideView } from "./SideView";

const HEIGHT = 104;

/** The whole ship across the screen. A tap opens the bay under it. */
export function ShipStrip({ vessel, lookOf, onOpen }) {
  const [size, onLayout] = useMeasured();
  const frame = useMemo(() => sideFrame(vessel), [vessel]);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }, tapped) => {
      const column = frame.columns.findLast(({ left }) => left <= (x / size.width) * frame.width);
      if (tapped && column) onOpen?.(column.bay);
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View style={{ height: HEIGHT }} onLayout={onLayout} collapsable={false} testID="ship-strip">
        {size && <SideView frame={frame} width={size.width} height={HEIGHT} lookOf={lookOf} />}
      </View>
    </GestureDetector>
  );
}
