export const distinct = (items) => [...new Set(items)];

export const ascending = (a, b) => a - b;

/** `from`, `from + step`, … up to and including `to`. */
export const range = (from, to, step = 1) =>
  Array.from({ length: Math.max(0, Math.floor((to - from) / step) + 1) }, (_, index) => from + index * step);

// Hermes and Node 20 have no Map.groupBy.
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const distinctBy = (items, keyOf) => [...groupBy(items, keyOf).values()].map(([first]) => first);

export const toggled = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Replaces the item with the same `key`, or adds it at the end. */
export function upsert(items, item, key = "id") {
  const known = items.some((other) => other[key] === item[key]);
  return known ? items.map((other) => (other[key] === item[key] ? item : other)) : [...items, item];
}

/** Remembers a result for as long as its immutable argument lives. */
export function oncePer(compute) {
  const results = new WeakMap();
  return (subject) => {
    if (!results.has(subject)) results.set(subject, compute(subject));
    return results.get(subject);
  };
}
