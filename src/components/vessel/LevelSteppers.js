import { useTranslation } from "react-i18next";
import { Stack, Stepper, Text } from "@/src/components/ui";
import { FIRST_DECK_TIER, SHIP_LIMITS, twoDigits } from "@/src/vessel/slot";

/** The rows and tiers of the "deck" or the "hold". */
export function LevelSteppers({ name, level, onChange }) {
  const { t } = useTranslation();
  const [lowest, highest] = name === "deck" ? [FIRST_DECK_TIER, SHIP_LIMITS.deckTier] : [2, SHIP_LIMITS.holdTier];
  const stepper = (field, min, max) => (
    <Stepper
      label={t(`vessel.level.${field}`)}
      step={2}
      min={min}
      max={max}
      wordOf={twoDigits}
      value={level[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
  return (
    <Stack gap="xs" testID={`level-${name}`}>
      <Text kind="overline">{t(name === "deck" ? "plan.onDeck" : "plan.underDeck")}</Text>
      {stepper("lastRow", 2, SHIP_LIMITS.row)}
      {stepper("lowTier", lowest, level.highTier)}
      {stepper("highTier", level.lowTier, highest)}
    </Stack>
  );
}
