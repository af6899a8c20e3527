import { memo } from "react";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { HATCH_HEIGHT } from "@/src/drawing/bayFrame";
import { drawBay } from "@/src/drawing/drawBay";
import { FONTS } from "@/src/theme/fonts";
import { COVER_DASHES, diamondInk, planLayers } from "@/src/theme/planLayers";
import { usePalette } from "@/src/theme/usePalette";

const SMALLEST_LABELLED_CELL = 10;

export const BayDrawing = memo(function BayDrawing({ scene, frame, cellWidth, cellHeight }) {
  const palette = usePalette();
  const { paths, labels } = drawBay(scene, frame, cellWidth, cellHeight);
  const cell = Math.min(cellWidth, cellHeight);
  const width = frame.width * cellWidth;
  const covers = frame.hold?.covers ?? "tight";
  return (
    <Svg width={width} height={frame.height * cellHeight}>
      <Path
        d={`M0 ${(frame.hatchTop + HATCH_HEIGHT / 2) * cellHeight}h${width}`}
        stroke={palette.ink}
        strokeWidth={covers === "none" ? 1 : cellHeight * HATCH_HEIGHT * 0.4}
        strokeDasharray={COVER_DASHES[covers]}
      />
      {Object.entries(planLayers(palette, cell)).map(
        ([layer, paint]) => paths[layer] && <Path key={layer} testID={`layer-${layer}`} d={paths[layer]} {...paint} />,
      )}
      {cell >= SMALLEST_LABELLED_CELL &&
        labels.map(({ key, x, y, text, look }) => {
          const size = Math.min(cell * 0.5, (cellWidth * 1.05) / text.length);
          return (
            <SvgText
              key={key}
              x={x}
              y={y + size * 0.36}
              fontSize={size}
              fontFamily={FONTS.bold}
              textAnchor="middle"
              fill={diamondInk(palette, look)}
            >
              {text}
            </SvgText>
          );
        })}
    </Svg>
  );
});
