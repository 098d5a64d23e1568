/** The value of `key` in `cache`, which `create` makes the first time. */
export function cached<Key, Value>(cache: Map<Key, Value>, key: Key, create: (key: Key) => Value) {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = create(key)));
  return value;
}

/** Keeps every result, so it suits a few costly values, such as `Intl` formatters. */
export function memoize<Keys extends string[], Value>(create: (...keys: Keys) => Value) {
  const values = new Map<string, Value>();
  return (...keys: Keys): Value => cached(values, keys.join(), () => create(...keys));
}
