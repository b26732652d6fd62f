/** `memoize` for dense integer keys, where an array is several times as fast as a map without a JIT. */
export function memoizeByIndex<Value>(
  computeValue: (index: number) => Value
): (index: number) => Value {
  const values: Value[] = [];
  return (index) => (values[index] ??= computeValue(index));
}
