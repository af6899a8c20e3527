import { memo } from "react";
import Svg, { Text as SvgText } from "react-native-svg";
import { FONTS } from "@/src/theme/fonts";
import { usePalette } from "@/src/theme/usePalette";
import { twoDigits } from "@/src/vessel/slot";

export const ROW_SCALE = 18;
export const TIER_SCALE = 22;

/** The numbers of one `level`'s rows, or, with no level, of the whole bay's tiers. */
export const Scale = memo(function Scale({ frame, level, cell }) {
  const palette = usePalette();
  const size = Math.min(12, cell * (level ? 0.7 : 0.9));
  const marks = level
    ? level.block.rows.map((row, column) => [row, (level.left + column + 0.5) * cell, ROW_SCALE / 2])
    : frame.levels.flatMap(({ block: { tiers }, top }) =>
        tiers.map((tier, height) => [tier, TIER_SCALE / 2, (top + tiers.length - height - 0.5) * cell]),
      );
  return (
    <Svg width={level ? frame.width * cell : TIER_SCALE} height={level ? ROW_SCALE : frame.height * cell}>
      {marks.map(([number, x, y]) => (
        <SvgText
          key={number}
          testID={level ? `${level.block.onDeck ? "deck" : "hold"}-row-${number}` : `tier-${number}`}
          x={x}
          y={y + size * 0.36}
          fontSize={size}
          fontFamily={FONTS.mono}
          textAnchor="middle"
          fill={palette.secondary}
        >
          {twoDigits(number)}
        </SvgText>
      ))}
    </Svg>
  );
});
