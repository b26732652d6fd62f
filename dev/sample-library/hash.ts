/** Maps `key` to a uniformly distributed number in [0, 1): FNV-1a with a final bit mix. */
export function hashToFraction(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash >>> 0) / 2 ** 32;
}

/** Maps `key` to an integer in [0, `count`). */
export function hashToIndex(key: string, count: number): number {
  return Math.floor(hashToFraction(key) * count);
}
