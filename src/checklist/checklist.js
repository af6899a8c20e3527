import { range } from "@/src/lib/collections";

export const STAGES = [1, 2, 3];
export const ANSWERS = ["yes", "no", "na"];

export function newChecklist({ id, vesselId, createdAt }) {
  const items = STAGES.flatMap((stage) =>
    range(1, 5).map((idx) => ({ stage, idx, answer: null, note: "", photoUris: [] })),
  );
  return { id, vesselId, containerId: "", inspector: "", createdAt, completedAt: null, items };
}

export const answeredCount = (items) => items.filter((item) => item.answer).length;

export const photosOf = (checklist) => checklist.items.flatMap((item) => item.photoUris);

export const isUntouched = ({ containerId, inspector, items }) =>
  !containerId && !inspector && items.every((item) => !item.answer && !item.note && item.photoUris.length === 0);

/** Applies `change(item)` to one item. The checklist is complete from the moment of its last answer. */
export function changeItem(checklist, { stage, idx }, change, now) {
  const items = checklist.items.map((item) =>
    item.stage === stage && item.idx === idx ? { ...item, ...change(item) } : item,
  );
  const sameAnswers = items.every((item, at) => item.answer === checklist.items[at].answer);
  const complete = answeredCount(items) === items.length;
  return { ...checklist, items, completedAt: sameAnswers ? checklist.completedAt : complete ? now : null };
}
