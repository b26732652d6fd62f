const PRINTABLE_ASCII = /^[ -~]*$/;
const DIACRITICS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|[\ufe00-\ufe0f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Characters without a Unicode decomposition that people type in another form. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g'
);

/** Folds case, width, diacritics, and katakana to hiragana. Kana voicing marks are kept. */
export function normalizeSearchText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_VARIATION_SELECTORS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .replace(KATAKANA, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    )
    .normalize('NFC');
}
