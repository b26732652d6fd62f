import { normalizeSearchText } from '@/shared/lib/text';

import { MAX_SEARCH_KEYS_PER_CITY } from './map-data';
import type { NamedPlace } from './types';

const FIELD_SEPARATOR = '|';
const WORD_SEPARATORS = /[\s\-‐–.,'()/=・]+/g;

/** `en|ja|alias|…`, where an empty or absent `ja` equals `en`. */
export function encodeNames({ name, aliases }: NamedPlace): string {
  const ja = name.ja === name.en ? '' : name.ja;
  return ja === '' && aliases.length === 0
    ? name.en
    : [name.en, ja, ...aliases].join(FIELD_SEPARATOR);
}

export function decodeNames(text: string): NamedPlace {
  const [en, ja, ...aliases] = text.split(FIELD_SEPARATOR);
  return { name: { en, ja: ja || en }, aliases };
}

/** Ignores spaces and punctuation, so that "st louis" equals "St. Louis". */
export function toSearchKey(text: string): string {
  return normalizeSearchText(text).replace(WORD_SEPARATORS, '');
}

/** Names, aliases, then the English name from each later word on ("York" for "New York"). */
export function listSearchTexts({ name, aliases }: NamedPlace): string[] {
  const words = name.en.split(/[ -]/);
  const suffixes = words
    .slice(1)
    .map((_, index) => words.slice(index + 1).join(' '));
  return [...listSpellings({ name, aliases }), ...suffixes].slice(
    0,
    MAX_SEARCH_KEYS_PER_CITY
  );
}

/** Both names, then the aliases. The bundled search index depends on this order. */
export function listSpellings({ name, aliases }: NamedPlace): string[] {
  return [name.en, name.ja, ...aliases];
}
