/** `memoize` for integer keys. Lodash's cache is several times as slow without a JIT. */
export function memoizeByIndex<Value>(
  computeValue: (index: number) => Value
): (index: number) => Value {
  const values: Value[] = [];
  return (index) => (values[index] ??= computeValue(index));
}
