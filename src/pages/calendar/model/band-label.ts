import sumBy from 'lodash/sumBy';

interface BandLabel {
  lines: string[];
  fontSize: number;
  isTruncated: boolean;
}

const MAX_FONT_SIZE = 11;
const MIN_FONT_SIZE = 8;
/** Two lines of this size fill the height of a band. */
const TWO_LINE_FONT_SIZE = 8.5;
const MIN_INITIAL_COUNT = 3;

const FULL_WIDTH_PATTERN = /[\u3000-\uFFEF]/;
/** Advance widths of Inter SemiBold in em, by character class. */
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [FULL_WIDTH_PATTERN, 1],
  [/[ijlI .,'’]/, 0.27],
  [/[frt-]/, 0.4],
  [/[mwMW]/, 0.92],
  [/[A-Z]/, 0.73],
];
const DEFAULT_WIDTH_EM = 0.6;

function estimateWidthEm(text: string): number {
  return sumBy(
    [...text],
    (character) =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
      DEFAULT_WIDTH_EM
  );
}

/** Splits at the word boundary nearest the middle. Japanese text may split at any character. */
function splitLines(name: string): string[] {
  const middleIndex = Math.ceil(name.length / 2);
  const [splitIndex] = FULL_WIDTH_PATTERN.test(name)
    ? [middleIndex]
    : [...name.matchAll(/[ -]/g)]
        .map((match) => match.index + 1)
        .sort(
          (first, second) =>
            Math.abs(first - middleIndex) - Math.abs(second - middleIndex)
        );
  return splitIndex === undefined
    ? [name]
    : [name.slice(0, splitIndex).trim(), name.slice(splitIndex)];
}

/** Fits `name` into `width` points: smaller, else on two lines, else as initials ("UAE"), else truncated. */
export function fitBandLabel(
  name: string,
  width: number,
  fontScale = 1
): BandLabel {
  const twoLines = splitLines(name);
  const initials = name.match(/\b[A-Z]/g) ?? [];
  const candidates = [[name], twoLines];
  if (initials.length >= MIN_INITIAL_COUNT)
    candidates.push([initials.join('')]);

  for (const lines of candidates) {
    const fontSize = Math.min(
      (lines.length > 1 ? TWO_LINE_FONT_SIZE : MAX_FONT_SIZE) * fontScale,
      ...lines.map((line) => width / estimateWidthEm(line))
    );
    if (fontSize >= MIN_FONT_SIZE)
      return { lines, fontSize, isTruncated: false };
  }
  return { lines: twoLines, fontSize: MIN_FONT_SIZE, isTruncated: true };
}
