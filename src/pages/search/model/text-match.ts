import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeSearchText, toSearchKey } from '@/shared/lib/text';

/** Graphemes kept before a match, so that the match is on the first line. */
const MAX_LEADING_GRAPHEME_COUNT = 18;

/** Splits `text` around its first match of `queryKey`, at grapheme boundaries. Null without a match. */
export function splitAtMatch(
  text: string,
  queryKey: string
): { before: string; match: string; after: string } | null {
  const line = text.replace(/\s+/g, ' ').trim();
  const keyStart = toSearchKey(line).indexOf(queryKey);
  if (keyStart < 0) return null;

  const leadingGraphemes: string[] = [];
  let match = '';
  let keyLength = 0;
  for (const grapheme of splitGraphemes(line)) {
    if (keyLength >= keyStart + queryKey.length) break;
    keyLength += normalizeSearchText(grapheme).length;
    if (keyLength <= keyStart) leadingGraphemes.push(grapheme);
    else match += grapheme;
  }

  const before = leadingGraphemes.join('');
  const isShortened = leadingGraphemes.length > 2 * MAX_LEADING_GRAPHEME_COUNT;
  return {
    before: isShortened
      ? `…${leadingGraphemes.slice(-MAX_LEADING_GRAPHEME_COUNT).join('')}`
      : before,
    match,
    after: line.slice(before.length + match.length),
  };
}
