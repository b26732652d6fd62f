import type { LocalDate } from '@/shared/lib/date';

/** A polynomial hash. The product of these primes is below 2^53, so the arithmetic is exact. */
const HASH_BASE = 131;
const HASH_MODULUS = 2 ** 45 - 55;

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  return hash.toString(36);
}

/** Returns a generator of unique IDs. A repeated hash gets an ordinal suffix. */
export function createTripIdGenerator(): (
  startDate: LocalDate,
  groupingKey: string
) => string {
  const countsByHash = new Map<string, number>();
  return function generateTripId(startDate, groupingKey) {
    const hash = hashText(`${startDate}/${groupingKey}`);
    const ordinal = (countsByHash.get(hash) ?? 0) + 1;
    countsByHash.set(hash, ordinal);
    return ordinal === 1 ? hash : `${hash}-${ordinal}`;
  };
}
