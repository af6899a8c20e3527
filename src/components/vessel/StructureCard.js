import { useTranslation } from "react-i18next";
import { Choice, Stepper } from "@/src/components/ui";
import { setStructure } from "@/src/vessel/editLayout";
import { sectionsOf } from "@/src/vessel/sections";
import { twoDigits } from "@/src/vessel/slot";
import { QuestionCard } from "./QuestionCard";

const LONGEST_M = 60;

/** Where the accommodation or the engine casing stands, and how long it is. */
export function StructureCard({ kind, vessel, open, change }) {
  const { t } = useTranslation();
  const structure = vessel.structures.find((other) => other.kind === kind);
  const asked = open.includes(kind);
  const names = new Map([
    kind === "casing" ? [null, t("common.none")] : [0, t("vessel.atBow")],
    ...sectionsOf(vessel).map(({ bay, bays }) => [bays.at(-1), twoDigits(bay)]),
  ]);
  return (
    <QuestionCard title={t(`vessel.structure.${kind}`)} open={asked}>
      <Choice
        label={t("vessel.afterBay")}
        options={[...names.keys()]}
        wordOf={(bay) => names.get(bay)}
        value={asked ? undefined : (structure?.afterBay ?? null)}
        onChange={(afterBay) => change(setStructure(vessel, kind, afterBay === null ? null : { afterBay }), kind)}
        testID={kind}
      />
      {structure && (
        <Stepper
          label={t("vessel.length")}
          min={2}
          max={LONGEST_M}
          step={2}
          value={structure.lengthM}
          onChange={(lengthM) => change(setStructure(vessel, kind, { lengthM }))}
        />
      )}
    </QuestionCard>
  );
}
