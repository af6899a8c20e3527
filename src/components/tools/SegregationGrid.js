import { memo } from "react";
import { useTranslation } from "react-i18next";
import { GridCell, PinnedGrid, Text } from "@/src/components/ui";
import { TABLE_HEADINGS, headingCell } from "@/src/regulations/segregationTable";
import { usePalette } from "@/src/theme/usePalette";

const stacked = (heading) => heading.replaceAll("/", "\n");

/** Darker is stricter. The verdict's colours are not used, since a level is not a verdict. */
export const SegregationGrid = memo(function SegregationGrid({ onChoose }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fills = { 1: palette.inset, 2: palette.cargo, 3: palette.secondary, 4: palette.ink };
  const heading = (column) => (
    <Text kind="monoSmall" centred maxFontSizeMultiplier={1} testID={`heading-${column}`}>
      {stacked(column)}
    </Text>
  );
  const cell = (a, b) => {
    const value = headingCell(a, b);
    return (
      <GridCell
        fill={fills[value]}
        aria-label={`${t("table.pair", { a, b })}: ${value}`}
        onPress={() => onChoose({ a, b })}
      >
        <Text kind="mono" tone={value > 2 ? "onInk" : fills[value] ? "ink" : "muted"}>
          {value}
        </Text>
      </GridCell>
    );
  };
  return (
    <PinnedGrid
      rows={TABLE_HEADINGS}
      columns={TABLE_HEADINGS}
      wordRow={stacked}
      renderColumn={heading}
      renderCell={cell}
    />
  );
});
