import { distinct } from "@/src/lib/collections";
import { splitClass, tidyClass, tidyPackingGroup } from "@/src/regulations/classes";
import { SEGREGATION_GROUPS } from "@/src/regulations/segregationGroups";
import { parseUnNo } from "@/src/regulations/unTable";
import { plainText } from "./edifact";

const GROUP_IN_TEXT = /\bSGG ?(\d\d?)A?\b|(?:^|\s)G?(\d\d) - [A-Z]/g;
const LIMITED = /\b(LTD\.? ?QTY|LIMITED QUANTIT(Y|IES)|LQ)\b/;
// A limited quantity is exempt from every rule, so wording that denies or qualifies it must not count.
const QUALIFIED =
  /\b(NO|NOT|NON|NONE|NIL|N|FALSE|PART|PARTLY|PARTIAL|EXCEEDS?|EXCEEDING|OVER|ABOVE|MIXED|INCL|INCLUDING)\b|[=:] ?0|\?/;

function stateGroups(item, numbers) {
  const groups = numbers.map((number) => `SGG${Number(number)}`).filter((group) => SEGREGATION_GROUPS.includes(group));
  item.statedSgg = distinct([...item.statedSgg, ...groups]);
}

/** One item from a DGS segment, given as elements of components. */
export function readDgs(fields, version3) {
  const [main, second] = fields[2] ?? [];
  const hazardClass = tidyClass(plainText(main));
  const division = splitClass(hazardClass)?.division;
  const labels = (fields[10] ?? []).flatMap((label) => plainText(label).split(/[/+;]/)).map(tidyClass);
  // Before 3.1 the second component is a page number, though some senders put the subsidiary class there too.
  if (second && (version3 || splitClass(tidyClass(second)))) labels.push(tidyClass(plainText(second)));
  const number = plainText(fields[3]?.[0]);
  return {
    unNo: parseUnNo(number) ?? number,
    class: hazardClass,
    subRisks: distinct(labels).filter((label) => !["", "0", "-", hazardClass, division].includes(label)),
    packingGroup: tidyPackingGroup(fields[5]?.[0]),
    lq: false,
    statedSgg: [],
    properShippingName: "",
    technicalName: "",
  };
}

export function readItemText(item, fields) {
  const subject = fields[1]?.[0].trim().toUpperCase();
  const text = plainText(fields[4]?.join(" "));
  if (subject === "AAD" || subject === "AAA") item.technicalName ||= text;
  if (subject !== "AAC" && subject !== "AAD") return;
  const capitals = text.toUpperCase();
  if (LIMITED.test(capitals) && !QUALIFIED.test(capitals.replace("N.O.S", ""))) item.lq = true;
  stateGroups(
    item,
    [...capitals.matchAll(GROUP_IN_TEXT)].map((match) => match[1] ?? (subject === "AAC" && match[2])),
  );
}

export function readItemAttribute(item, fields) {
  const [code = "", , , text] = fields[3] ?? [];
  const attribute = fields[2]?.[0].trim().toUpperCase();
  if (attribute === "QTY" && code.trim().toUpperCase() === "TLQ") item.lq = true;
  // ".1" and ".10" are groups 1 and 10: text, not decimals.
  if (attribute === "SEG") stateGroups(item, [/(\d+)\D*$/.exec(code)?.[1]]);
  if (attribute === "PSN") item.properShippingName = plainText(text);
  if (attribute === "TNM") item.technicalName = plainText(text);
}
