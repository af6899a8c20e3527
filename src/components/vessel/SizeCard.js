import { useTranslation } from "react-i18next";
import { ShipStrip } from "@/src/components/plan/ShipStrip";
import { Card, Stepper, Text } from "@/src/components/ui";
import { setBayCount, setLevel } from "@/src/vessel/editLayout";
import { LEVELS, widerLevel } from "@/src/vessel/proposeLayout";
import { SHIP_LIMITS } from "@/src/vessel/slot";
import { LevelSteppers } from "./LevelSteppers";

export function SizeCard({ vessel, change }) {
  const { t } = useTranslation();
  const steppers = (name) => {
    const largest = vessel.bays.map((bay) => bay[name]).reduce(widerLevel);
    return (
      largest && (
        <LevelSteppers
          key={name}
          name={name}
          level={largest}
          onChange={(changes) => change(setLevel(vessel, name, changes))}
        />
      )
    );
  };
  return (
    <Card gap="sm" title={t("vessel.size")}>
      <ShipStrip vessel={vessel} />
      <Stepper
        label={t("vessel.bayCount")}
        min={1}
        max={(SHIP_LIMITS.bay + 1) / 2}
        value={vessel.bayCount}
        onChange={(count) => change(setBayCount(vessel, count))}
      />
      {LEVELS.map(steppers)}
      <Text kind="small">{t("vessel.sizeHint")}</Text>
    </Card>
  );
}
