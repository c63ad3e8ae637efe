/** The properties of `next` whose JSON differs from that in `previous`. */
export function getChanges<T extends object>(previous: T, next: T): Partial<T> {
  const changes: Partial<T> = {};
  for (const key in next) {
    if (JSON.stringify(next[key]) !== JSON.stringify(previous[key])) {
      changes[key] = next[key];
    }
  }
  return changes;
}
