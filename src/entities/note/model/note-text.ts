import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes. */
export const MAX_NOTE_LENGTH = 200;

/** Counts graphemes: an emoji sequence or a letter with combining marks is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** True for white space, which includes U+3000, and zero-width characters. */
export function isBlankText(text: string): boolean {
  return /^[\s\u200B-\u200D\u2060]*$/.test(text);
}

export function isWithinLengthLimit(text: string): boolean {
  return (
    text.length <= MAX_NOTE_LENGTH || countCharacters(text) <= MAX_NOTE_LENGTH
  );
}

/** The first `MAX_NOTE_LENGTH` graphemes of `text`. */
export function truncateText(text: string): string {
  return [...splitGraphemes(text)].slice(0, MAX_NOTE_LENGTH).join('');
}
