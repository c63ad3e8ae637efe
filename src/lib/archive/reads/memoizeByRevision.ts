const MAX_CACHED_RESULTS = 8;

/** Caches the most recently used results by their JSON arguments, until `source.revision` changes. */
export function memoizeByRevision<Arguments extends unknown[], Value>(
  source: { readonly revision: number },
  compute: (...args: Arguments) => Value,
): (...args: Arguments) => Value {
  const cache = new Map<string, Value>();
  let cachedRevision = source.revision;
  return (...args) => {
    if (cachedRevision !== source.revision) cache.clear();
    cachedRevision = source.revision;
    const key = JSON.stringify(args);
    const value = cache.get(key) ?? compute(...args);
    cache.delete(key);
    cache.set(key, value);
    const [oldestKey] = cache.keys();
    if (cache.size > MAX_CACHED_RESULTS) cache.delete(oldestKey!);
    return value;
  };
}
