import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";
import { distinct, toggled } from "@/src/lib/collections";
import { DIVISIONS } from "@/src/regulations/classes";

dayjs.extend(customParseFormat);

const SPELLINGS = [
  "YYYY M D",
  "YYYYMMDD",
  "D M YYYY",
  "D MMM YYYY",
  "D MMMM YYYY",
  "MMM D YYYY",
  "MMMM D YYYY",
  "YYYY MMM D",
];

/** Every date that the text can mean. Dots are never written month first. */
function readingsOf(text) {
  const words = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, "$1")
    .match(/\d+|[a-z]+/g);
  const plain = (words ?? [])
    .map((word) => word.replace(/^0/, "").replace(/^[a-z]/, (letter) => letter.toUpperCase()))
    .join(" ");
  const dates = [...SPELLINGS, ...(text.includes(".") ? [] : ["M D YYYY"])].map((spelling) =>
    dayjs(plain, spelling, true),
  );
  return distinct(dates.filter((date) => date.isValid()).map((date) => date.format("YYYY-MM-DD")));
}

/** `permitted` maps a hold's number to its classes. A hold that is missing from it has no DoC entered. */
export const toDocForm = (doc) => ({
  validTo: doc?.validTo ?? "",
  permitted: Object.fromEntries((doc?.holds ?? []).map((hold) => [hold.holdNo, hold.permittedClasses])),
});

export const toggleClass = (permitted, holdNo, division) => ({
  ...permitted,
  [holdNo]: toggled(permitted[holdNo] ?? [], division),
});

/** Steps a whole hold through all classes, none, and not entered. */
export function cycleHold({ ...permitted }, holdNo) {
  const count = permitted[holdNo]?.length;
  if (count === 0) delete permitted[holdNo];
  else permitted[holdNo] = count === DIVISIONS.length ? [] : DIVISIONS;
  return permitted;
}

export function readDocForm({ validTo, permitted }) {
  const holds = Object.entries(permitted).map(([holdNo, classes]) => ({
    holdNo: Number(holdNo),
    permittedClasses: DIVISIONS.filter((division) => classes.includes(division)),
  }));
  if (holds.length === 0 && !validTo.trim()) return { doc: null, errors: {} };
  const [a, b] = readingsOf(validTo);
  return {
    doc: { validTo: a, holds },
    errors: { validTo: (!a && { code: "date" }) || (b && { code: "ambiguousDate", values: { a, b } }) },
  };
}
