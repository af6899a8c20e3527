import { oncePer } from "@/src/lib/collections";

/** Everything stored for one vessel. Plans are immutable: an edit returns a new one. See docs/storage.md. */
export function newPlan(vessel) {
  return { vessel, containers: [], entries: [], blocked: [], doc: null, marks: [], sggAnswers: {}, lastImport: null };
}

const byKey = oncePer((containers) => new Map(containers.map((container) => [container.key, container])));

export const containerOf = (plan, key) => byKey(plan.containers).get(key) ?? null;
