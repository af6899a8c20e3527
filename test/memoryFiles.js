/** A document folder in memory. After `failAfter(n)`, n more changes succeed, and a failing write leaves half its text. */
export function memoryFiles(initial = {}) {
  const disk = new Map(Object.entries(initial));
  const reads = [];
  let allowed = Infinity;
  const change = (apply, onFailure) => {
    if (allowed-- > 0) return apply();
    onFailure?.();
    throw new Error("No space left on device");
  };
  return {
    disk,
    reads,
    failAfter: (count) => (allowed = count),
    list: async () => [...disk.keys()],
    async read(name) {
      reads.push(name);
      return disk.get(name) ?? null;
    },
    write: async (name, text) =>
      change(
        () => disk.set(name, text),
        () => disk.set(name, text.slice(0, text.length / 2)),
      ),
    move: async (from, to) =>
      change(() => {
        if (!disk.has(from) || disk.has(to)) throw new Error(`Cannot move ${from} to ${to}`);
        disk.set(to, disk.get(from)).delete(from);
      }),
    remove: async (name) => change(() => disk.delete(name)),
  };
}
