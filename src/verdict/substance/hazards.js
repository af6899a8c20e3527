import { declaredClass } from "@/src/cargo/tableRows";
import { distinct, distinctBy } from "@/src/lib/collections";
import { isBareClass, isExplosive, splitClass, tidyClass } from "@/src/regulations/classes";
import { acrossRows } from "./acrossRows";

function primaryHazards(declared, rows) {
  const listed = acrossRows(rows, (row) => (row.class ? [row.class] : [])).map(({ value, doubt }) => ({
    ...splitClass(value),
    doubt,
  }));
  if (!declared) return listed;
  const tableLetter = isExplosive(declared.division) && listed.length === 1 ? listed[0].letter : null;
  const own = { division: declared.division, letter: declared.letter ?? tableLetter, doubt: null };
  const others = listed.filter(({ division, letter }) => division !== own.division || letter !== own.letter);
  return [own, ...others.map((hazard) => ({ ...hazard, doubt: "tableClass" }))];
}

/**
 * An entry's classes and subsidiary hazards, each a fact or a doubt.
 * `unreadable` lists what was declared but is no class.
 */
export function hazardsOf(entry, rows) {
  const text = declaredClass(entry);
  const primary = primaryHazards(splitClass(text), rows);
  // Labels often repeat the main class, in full or by its first digit.
  const repeatsPrimary = (label) => primary.some(({ division }) => isBareClass(label) && division[0] === label);
  const labels = [
    ...entry.subRisks.map((label) => ({ value: tidyClass(label), doubt: null })),
    ...acrossRows(rows, (row) => row.subRisks),
  ]
    .filter(({ value }) => value && !repeatsPrimary(value))
    .map(({ value, doubt }) => ({ value, doubt, division: splitClass(value === "1" ? "1.3" : value)?.division }));

  const isSurelyPrimary = (division) => primary.some((hazard) => hazard.division === division && !hazard.doubt);
  const subsidiary = distinctBy(labels, (label) => label.division)
    .filter(({ division }) => division && !isSurelyPrimary(division))
    .map(({ division, doubt }) => ({ division, letter: null, doubt, subsidiary: true }));

  const unreadable = labels.filter((label) => !label.division).map((label) => label.value);
  if (text && !splitClass(text) && !repeatsPrimary(text)) unreadable.unshift(text);

  return {
    hazards: [...primary.map((hazard) => ({ ...hazard, subsidiary: false })), ...subsidiary],
    unreadable: distinct(unreadable),
    classUnknown: primary.length === 0 || unreadable.length > 0,
    label: primary
      .filter((hazard) => hazard.doubt !== "tableClass")
      .map(({ division, letter }) => division + (letter ?? ""))
      .join("/"),
  };
}

/** Whether any of these divisions is the substance's class or a subsidiary hazard, as a fact or a doubt. */
export const hasHazard = ({ hazards }, ...divisions) => hazards.some(({ division }) => divisions.includes(division));
