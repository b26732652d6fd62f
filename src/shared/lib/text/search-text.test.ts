import { normalizeSearchText } from './search-text';

test.each([
  ['letter case', 'RAMEN Stall', 'ramen stall'],
  ['diacritics', 'Kyōto São', 'kyoto sao'],
  [
    'letters without a decomposition',
    'Straße Łódź Tromsø',
    'strasse lodz tromso',
  ],
  ['dotted and dotless i', 'İzmir Diyarbakır', 'izmir diyarbakir'],
  ['full-width letters', 'ＲＡＭＥＮ１', 'ramen1'],
  ['katakana', 'ラーメン', 'らーめん'],
  ['half-width katakana', 'ﾊﾟﾘ', 'ぱり'],
  ['typographic apostrophes', 'Hawaiʻi’s', "hawai'i's"],
  ['variation selectors', '\u2764\ufe0f', '\u2764'],
])('normalizeSearchText folds %s', (_, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['ぎふ', '서울', '京都'])('normalizeSearchText keeps %s', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
