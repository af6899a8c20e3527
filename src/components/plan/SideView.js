import Svg, { G, Path, Rect, Text as SvgText } from "react-native-svg";
import { cellShapes } from "@/src/drawing/cellShapes";
import { FONTS } from "@/src/theme/fonts";
import { COVER_DASHES, planLayers } from "@/src/theme/planLayers";
import { usePalette } from "@/src/theme/usePalette";
import { twoDigits } from "@/src/vessel/slot";

const SCALE_HEIGHT = 16;
const LABEL_WIDTH = 17;

/** The ship from starboard. `lookOf(section, "deck" | "hold")` may colour a stack. */
export function SideView({ frame: { columns, structures, width: length }, width, height, lookOf }) {
  const palette = usePalette();
  const unit = width / length;
  const keel = height - SCALE_HEIGHT;
  const deck = keel * 0.56;
  const gap = Math.min(5, unit * 0.12);
  const layers = planLayers(palette, unit);
  const labelEvery = Math.ceil(LABEL_WIDTH / unit);
  const stackWidth = unit - 2 * gap;

  function stack(column, level, y, stackHeight) {
    const look = lookOf?.(column, level);
    const x = column.left * unit + gap;
    return (
      <>
        <Rect x={x} y={y} width={stackWidth} height={stackHeight} fill={palette.slots[look] ?? palette.cargo} />
        {look && <Path d={`M${x} ${y}${cellShapes(stackWidth, stackHeight)[look]}`} {...layers[`${look}Mark`]} />}
      </>
    );
  }

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={`M1 ${deck}H${width - unit * 0.7}v-4H${width - 1}L${width - unit * 0.7} ${keel}H${unit * 0.25}L1 ${(deck + keel) / 2}z`}
        fill={palette.card}
        stroke={palette.secondary}
        strokeLinejoin="round"
      />
      {structures.map(({ kind, left, width: share }) => {
        const top = kind === "accommodation" ? 1 : deck * 0.25;
        const [x, across] = [left * unit + 1, share * unit - 2];
        return (
          <G key={kind + left}>
            <Rect
              x={x}
              y={top}
              width={across}
              height={deck - top}
              fill={kind === "accommodation" ? palette.ink : palette.muted}
            />
            <Rect x={x + across * 0.3} y={top + 4} width={across * 0.7} height={3} fill={palette.page} />
          </G>
        );
      })}
      {columns.map((column, at) => {
        const [deckHeight, holdHeight] = [column.deckShare * (deck - 14), column.holdShare * (keel - deck - 7)];

        const bulkhead = at > 0 && columns[at - 1].hold !== column.hold;
        return (
          <G key={column.bay}>
            {stack(column, "deck", deck - 5 - deckHeight, deckHeight)}
            {column.hold && stack(column, "hold", deck + 3, holdHeight)}
            {column.hold && column.hold.covers !== "none" && (
              <Path
                d={`M${column.left * unit + gap} ${deck - 2}h${stackWidth}`}
                stroke={palette.ink}
                strokeWidth={2.5}
                strokeDasharray={COVER_DASHES[column.hold.covers]}
              />
            )}
            {bulkhead && (
              <Path
                d={`M${column.left * unit} ${deck}V${keel}`}
                stroke={palette.ink}
                strokeWidth={Math.max(1.5, gap * 0.8)}
              />
            )}
            {(columns.length - 1 - at) % labelEvery === 0 && (
              <SvgText
                x={(column.left + 0.5) * unit}
                y={height - 3}
                fontSize={unit > 30 ? 12 : 10}
                fontFamily={FONTS.mono}
                textAnchor="middle"
                fill={palette.secondary}
              >
                {twoDigits(column.bay)}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
