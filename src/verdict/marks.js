import { cellOf } from "@/src/cargo/container";
import { holdsSameEntries } from "@/src/cargo/entry";
import { containerOf } from "@/src/cargo/plan";
import { distinctBy } from "@/src/lib/collections";
import { sameSlot } from "@/src/vessel/slot";
import { canBeChecked } from "./doubts";

/** Gives each doubt that can be checked its mark's id and containers, and its mark if the officer has made one. */
export function withMarks(reasons, containerKeys, marks) {
  const covered = containerKeys[0] > containerKeys[1] ? [containerKeys[1], containerKeys[0]] : containerKeys;
  const subject = covered.join();
  for (const reason of reasons) {
    if (reason.markId || !canBeChecked(reason.doubt)) continue;
    reason.markId = `${reason.ruleId}|${reason.doubt}|${subject}`;
    reason.covered = covered;
    if (marks.size > 0) reason.checked = marks.get(reason.markId);
  }
  return reasons;
}

export const isCheckable = (reason) => Boolean(reason.markId) && !reason.checked;

export function markChecked(plan, reasons, { note, at }) {
  const open = distinctBy(reasons.filter(isCheckable), (reason) => reason.markId);
  const marks = open.map(({ markId, covered = [] }) => ({ id: markId, containerKeys: covered, note, at }));
  return { ...plan, marks: [...plan.marks, ...marks] };
}

export function takeBackMarks(plan, reasons) {
  const ids = new Set(reasons.map((reason) => reason.markId));
  return { ...plan, marks: plan.marks.filter((mark) => !ids.has(mark.id)) };
}

function isUnchanged(before, after, key) {
  const [was, is] = [containerOf(before, key), containerOf(after, key)];
  if (!was || !is || !sameSlot(cellOf(was), cellOf(is)) || was.type !== is.type || was.reefer !== is.reefer)
    return false;
  return holdsSameEntries(before, after, key);
}

/** Drops the marks on containers that an edit moved, changed or removed. */
export function lapseMarks(before, after) {
  const marks = after.marks.filter((mark) => mark.containerKeys.every((key) => isUnchanged(before, after, key)));
  return marks.length === after.marks.length ? after : { ...after, marks };
}
