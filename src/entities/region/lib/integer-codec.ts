/**
 * Variable-length unsigned integers as ASCII that needs no JSON escapes. An integer is zero or more
 * continuation digits (`]` to `~`, least significant first) and one final digit (`#` to `[`).
 */
const FINAL_DIGIT_START = 35;
const FINAL_RADIX = 57;
const CONTINUATION_DIGIT_START = 93;
const CONTINUATION_RADIX = 34;

/** Pads to `minLength` characters, which allows random access in a table of fixed width. */
export function encodeInteger(value: number, minLength = 1): string {
  if (!Number.isSafeInteger(value) || value < 0)
    throw new RangeError(`value must be an unsigned integer, got ${value}`);
  if (value < FINAL_RADIX && minLength <= 1)
    return String.fromCharCode(FINAL_DIGIT_START + value);
  return (
    String.fromCharCode(
      CONTINUATION_DIGIT_START + (value % CONTINUATION_RADIX)
    ) + encodeInteger(Math.floor(value / CONTINUATION_RADIX), minLength - 1)
  );
}

export function encodeIntegers(values: readonly number[]): string {
  return values.map((value) => encodeInteger(value)).join('');
}

export function decodeIntegers(text: string): number[] {
  const values = new Array<number>(text.length);
  let valueCount = 0;
  let value = 0;
  let scale = 1;
  for (let index = 0, { length } = text; index < length; index++) {
    const charCode = text.charCodeAt(index);
    if (charCode >= CONTINUATION_DIGIT_START) {
      value += (charCode - CONTINUATION_DIGIT_START) * scale;
      scale *= CONTINUATION_RADIX;
    } else {
      values[valueCount++] = value + (charCode - FINAL_DIGIT_START) * scale;
      value = 0;
      scale = 1;
    }
  }
  values.length = valueCount;
  return values;
}

export function encodeZigzag(signedValue: number): number {
  return (signedValue << 1) ^ (signedValue >> 31);
}

export function decodeZigzag(unsignedValue: number): number {
  return (unsignedValue >> 1) ^ -(unsignedValue & 1);
}
