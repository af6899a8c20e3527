import { groupBy, oncePer } from "@/src/lib/collections";
import { DOUBTS } from "./doubts";

const severity = ({ need }) => (typeof need === "number" ? need : need === "otherShip" || !need ? 5 : 0);

/** Facts first, the highest level leading; then doubts in the order to settle them; then what is checked. */
export function worstFirst(reasons) {
  const rank = (reason) => (reason.checked ? DOUBTS.length : DOUBTS.indexOf(reason.doubt));
  return [...reasons].sort((a, b) => rank(a) - rank(b) || severity(b) - severity(a));
}

/** A finding as the list shows it: under its worst open cause, and apart from that as a company or a checked one. */
const listingsOf = oncePer((finding) => {
  const { id, units } = finding;
  const reasons = worstFirst(finding.reasons);
  const open = reasons.filter((reason) => !reason.checked);
  const checked = reasons.filter((reason) => reason.checked);
  const listing = (look, cause, shown) => ({
    id: `${look}|${id}`,
    group: `${look}|${cause}`,
    look,
    cause,
    units,
    reasons: shown,
  });
  return [
    open.length > 0 && listing(open[0].doubt ? "amber" : "red", open[0].doubt ?? open[0].ruleId, open),
    finding.company.length > 0 && listing("company", "company", finding.company),
    checked.length > 0 && listing("checked", checked[0].doubt, checked),
  ].filter(Boolean);
});

export const LOOKS = ["red", "company", "amber", "checked"];

/** `{ groups, counts }`: the findings by cause, worst first and X last, and how many there are of each look. */
export const groupFindings = oncePer((survey) => {
  const groups = [...groupBy(survey.findings.flatMap(listingsOf), (listing) => listing.group)]
    .map(([id, findings]) => ({ id, look: findings[0].look, cause: findings[0].cause, findings }))
    .sort((a, b) => LOOKS.indexOf(a.look) - LOOKS.indexOf(b.look) || DOUBTS.indexOf(a.cause) - DOUBTS.indexOf(b.cause));
  const counts = Object.fromEntries(LOOKS.map((look) => [look, 0]));
  for (const group of groups) counts[group.look] += group.findings.length;
  return { groups, counts };
});

/** A group's findings with the highest level first, then from the bow. */
export function inListOrder(findings) {
  const place = ({ units: [{ slot }] }) => slot.bay * 1e6 + slot.row * 1e3 + slot.tier;
  return [...findings].sort((a, b) => severity(b.reasons[0]) - severity(a.reasons[0]) || place(a) - place(b));
}

/** The worst open look of each container that has one, by its key. */
export const looksByContainer = oncePer((survey) => {
  const looks = new Map();
  for (const { look, findings } of groupFindings(survey).groups) {
    if (look === "checked") continue;
    for (const { units } of findings)
      for (const { container } of units) if (!looks.has(container.key)) looks.set(container.key, look);
  }
  return looks;
});

/** The one reason to give for a verdict: a broken fact, then a company rule, then an open doubt. */
export function leadingReason({ reasons, company }) {
  const [worst] = worstFirst(reasons.filter((reason) => !reason.checked));
  return worst && !worst.doubt ? worst : (company[0] ?? worst);
}
