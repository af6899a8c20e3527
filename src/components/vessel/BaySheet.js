import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, Toggle } from "@/src/components/ui";
import { joined, wordBay } from "@/src/i18n/wordCargo";
import { addBay, holdOfBay, removeBays, setCovers, setDeckOnly, setLevel, togglePair } from "@/src/vessel/editLayout";
import { LEVELS } from "@/src/vessel/proposeLayout";
import { sectionsOf } from "@/src/vessel/sections";
import { twoDigits } from "@/src/vessel/slot";
import { CoversChoice } from "./CoversChoice";
import { LevelSteppers } from "./LevelSteppers";

/** Everything about the section that holds the 20' bay `first`. */
export function BaySheet({ vessel, first, onChange, onClose }) {
  const { t } = useTranslation();
  const { bay, bays } = sectionsOf(vessel).find((section) => section.bays.includes(first));
  const levels = vessel.bays.find((entry) => entry.bay === first);
  const hold = holdOfBay(vessel, first);
  const missingAhead = first > 1 && !vessel.bays.some((entry) => entry.bay === first - 2);
  const remove = () => {
    onClose();
    onChange(removeBays(vessel, bays));
  };
  return (
    <Sheet title={wordBay(t, bay)} onClose={onClose} testID="bay-sheet">
      {LEVELS.filter((name) => levels[name]).map((name) => (
        <Fragment key={name}>
          <LevelSteppers
            name={name}
            level={levels[name]}
            onChange={(changes) => onChange(setLevel(vessel, name, changes, bays))}
          />
          <Toggle
            label={t("vessel.centreRow")}
            value={levels[name].centreRow}
            onChange={(centreRow) => onChange(setLevel(vessel, name, { centreRow }, bays))}
          />
        </Fragment>
      ))}
      {hold && (
        <CoversChoice
          label={joined(t("vessel.covers"), t("plan.hold", { hold: hold.holdNo }))}
          value={hold.covers}
          onChange={(covers) => onChange(setCovers(vessel, covers, hold.holdNo))}
        />
      )}
      <Toggle
        label={t("plan.deckOnly")}
        value={!hold}
        onChange={(deckOnly) => onChange(setDeckOnly(vessel, bays, deckOnly))}
      />
      {vessel.bays.some((entry) => entry.bay === first + 2) && (
        <Toggle
          label={t("vessel.pair", { a: twoDigits(first), b: twoDigits(first + 2), bay: twoDigits(first + 1) })}
          value={vessel.pairs.includes(first + 1)}
          onChange={() => onChange(togglePair(vessel, first + 1))}
        />
      )}
      {missingAhead && (
        <Button label={`+ ${wordBay(t, first - 2)}`} onPress={() => onChange(addBay(vessel, first - 2))} />
      )}
      <Button
        icon="trash-outline"
        label={t("vessel.removeBay")}
        disabled={bays.length === vessel.bayCount}
        onPress={remove}
      />
    </Sheet>
  );
}
