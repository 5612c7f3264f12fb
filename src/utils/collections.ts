/** Keeps the first item for each key. */
export function removeDuplicates<T>(items: Iterable<T>, getKey: (item: T) => string): T[] {
  const itemsByKey = new Map<string, T>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Caches the result for as long as the argument, which must be immutable, is reachable. */
export function memoizeByReference<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      cache.set(argument, result);
    }
    return result;
  };
}

/** Groups `items` by key, keeping their order. */
export function groupItems<T>(items: Iterable<T>, getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
