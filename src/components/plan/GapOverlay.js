import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { pointOfSlot } from "@/src/drawing/bayFrame";
import { FONTS } from "@/src/theme/fonts";
import { usePalette } from "@/src/theme/usePalette";
import { coveredBays, formatSlot } from "@/src/vessel/slot";

const TAG = { width: 64, height: 16 };

/** Rings the containers of a finding and draws the gap. One in another bay is dashed, and tagged with its slot. */
export function GapOverlay({ cells, frame, viewport: { cellWidth, cellHeight, width, height } }) {
  const { accent, onInk } = usePalette();
  const radius = Math.hypot(cellWidth, cellHeight) / 2;
  const spots = cells.map((cell) => {
    const { x, y } = pointOfSlot(frame, cell);
    const here = coveredBays(cell.bay).some((bay) => coveredBays(frame.bay).includes(bay));
    return { cell, here, x: (x + 0.5) * cellWidth, y: (y + 0.5) * cellHeight };
  });
  const [from, to = from] = spots;
  const share = Math.min(0.5, (radius * 0.55) / (Math.hypot(to.x - from.x, to.y - from.y) || 1));
  const along = (part) => `${from.x + (to.x - from.x) * part} ${from.y + (to.y - from.y) * part}`;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} testID="gap-overlay">
      <Path d={`M${along(share)}L${along(1 - share)}`} stroke={accent} strokeWidth={3} />
      {spots.map(({ cell, here, x, y }, at) => {
        const left = Math.max(0, Math.min(width - TAG.width, x - TAG.width / 2));
        const top = y > radius + TAG.height ? y - radius - TAG.height : y + radius;
        return (
          <G key={at}>
            <Circle
              cx={x}
              cy={y}
              r={radius}
              fill="none"
              stroke={accent}
              strokeWidth={2.5}
              strokeDasharray={here ? undefined : "4 3"}
            />
            {!here && <Rect x={left} y={top} {...TAG} rx={3} fill={accent} />}
            {!here && (
              <SvgText
                x={left + TAG.width / 2}
                y={top + 12}
                fontSize={11}
                fontFamily={FONTS.mono}
                textAnchor="middle"
                fill={onInk}
              >
                {formatSlot(cell)}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
