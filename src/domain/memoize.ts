/** Keeps every result, so it suits a few costly values, such as `Intl` formatters. */
export function memoize<Keys extends string[], Value>(create: (...keys: Keys) => Value) {
  const values = new Map<string, Value>();
  return (...keys: Keys): Value => {
    const key = keys.join();
    const value = values.get(key) ?? create(...keys);
    values.set(key, value);
    return value;
  };
}
