import dayjs from "dayjs";
import { cellOf, isPlaced } from "@/src/cargo/container";
import { agreedFields, declaredClass, rowsFor } from "@/src/cargo/tableRows";
import { distinct } from "@/src/lib/collections";
import { holdOfBay } from "@/src/vessel/editLayout";
import { coveredBays, formatSlot, twoDigits } from "@/src/vessel/slot";

const ARABIC = /[\u0600-\u06ff]/;

/** One line from several parts. With Arabic among them, it runs right to left and each part keeps its own order. */
export function joined(...parts) {
  const shown = parts.filter(Boolean);
  const line = shown.join(" · ");
  return ARABIC.test(line) ? `\u200f${shown.map((part) => `\u2068${part}\u2069`).join(" · ")}` : line;
}

export const wordTime = (time) => dayjs(time).format("YYYY-MM-DD HH:mm");

export const wordUnNo = (unNo) => (unNo.startsWith("NA") ? unNo.replace("NA", "NA ") : `UN ${unNo || "?"}`);

export const wordNumber = (t, container) => container.id || t("container.noNumber");

export const wordVesselName = (t, vessel) => vessel.name || t("vessel.unnamed");

export const wordBay = (t, bay) => t("plan.bay", { bay: twoDigits(bay) });

export const wordClass = (t, hazardClass) => t("entry.classIs", { class: hazardClass });

export const wordGoods = (t, substance) =>
  substance.ghost
    ? t("reason.ghostGoods")
    : t("reason.goods", { un: wordUnNo(substance.unNo), class: substance.label || "?" });

export const wordGroup = (t, group) => `${group} ${t(`group.${group}`)}`;

export function wordSgg(t, sgg) {
  if (!sgg) return t("sgg.isBlank");
  return sgg.length ? sgg.join(", ") : t("sgg.isNone");
}

/** An entry's class and subsidiary hazards, from the table where it leaves them blank. */
function hazardLabels(entry) {
  const agreed = agreedFields(rowsFor(entry));
  return {
    main: declaredClass(entry) || declaredClass(agreed) || "?",
    subsidiary: distinct([...entry.subRisks, ...agreed.subRisks]),
  };
}

/** As a declaration writes it: 8 (3, 6.1). */
export function wordHazards(entry) {
  const { main, subsidiary } = hazardLabels(entry);
  return subsidiary.length ? `${main} (${subsidiary.join(", ")})` : main;
}

export const wordQuantity = ({ lq, eq }) => joined(lq && "LQ", eq && "EQ");

export function wordContents(t, container, entries) {
  if (entries.length) return distinct(entries.map((entry) => wordUnNo(entry.unNo))).join(", ");
  return t(container.isDg ? "reason.ghostGoods" : container.reefer ? "container.reefer" : "container.general");
}

export const wordPlace = (t, container) => (isPlaced(container) ? formatSlot(container) : t("list.unplaced"));

/** Why an import left a container without a slot, or null. */
export function wordUnplaced(t, container) {
  if (!container.unplacedBecause) return null;
  const slot = container.statedPosition || (container.reserved && formatSlot(cellOf(container)));
  return t(`unplaced.${container.unplacedBecause}`, { slot });
}

const wordScope = (t, scope) =>
  !scope ? t("company.anyDg") : scope.unNo ? wordUnNo(scope.unNo) : wordClass(t, scope.class);

export const wordCompanyRule = (t, rule) => `${wordScope(t, rule.scope)} ↔ ${wordScope(t, rule.against)}`;

export function wordHoldOf(t, vessel, bay) {
  const hold = holdOfBay(vessel, coveredBays(bay)[0]);
  return hold ? t("plan.hold", { hold: hold.holdNo }) : t("plan.deckOnly");
}
