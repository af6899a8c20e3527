import { useTranslation } from "react-i18next";
import { cycleHold, toggleClass } from "@/src/cargo/docForm";
import { GridCell, Icon, PinnedGrid, Text } from "@/src/components/ui";
import { joined, wordClass } from "@/src/i18n/wordCargo";
import { DIVISIONS } from "@/src/regulations/classes";
import { usePalette } from "@/src/theme/usePalette";

const ICONS = { green: "checkmark", red: "close", muted: "remove" };

export function DocMatrix({ holds, permitted, onChange }) {
  const { t } = useTranslation();
  const { fills } = usePalette();
  const heading = (hold) => (
    <GridCell onPress={() => onChange(cycleHold(permitted, hold))} testID={`doc-hold-${hold}`}>
      <Text kind="label" centred maxFontSizeMultiplier={1.2}>
        {t("plan.hold", { hold })}
      </Text>
    </GridCell>
  );
  const cell = (division, hold) => {
    const tone = !permitted[hold] ? "muted" : permitted[hold].includes(division) ? "green" : "red";
    return (
      <GridCell
        role="checkbox"
        aria-checked={tone === "green"}
        aria-label={joined(t("plan.hold", { hold }), wordClass(t, division))}
        fill={fills[tone]}
        onPress={() => onChange(toggleClass(permitted, hold, division))}
      >
        <Icon name={ICONS[tone]} tone={tone} />
      </GridCell>
    );
  };
  return (
    <PinnedGrid
      rows={DIVISIONS}
      columns={holds.map((hold) => hold.holdNo)}
      cellWidth={70}
      renderColumn={heading}
      renderCell={cell}
    />
  );
}
