import { toSearchKey } from '@/shared/lib/text';

import { splitAtMatch } from './text-match';

it.each([
  ['ramen stall', 'RAMEN', 'ramen'],
  ['Back in Kyōto', ' ＫＹＯＴＯ　', 'Kyōto'],
  ['Cafe\u0301 de Flore', 'café', 'Cafe\u0301'],
  ['屋台のラーメン', 'らーめん', 'ラーメン'],
  ['夜はｷﾞｮｳｻﾞとビール', 'ぎょうざ', 'ｷﾞｮｳｻﾞ'],
  ['Große Straße 5', 'strasse', 'Straße'],
  ['👨‍👩‍👧 Mom’s birthday', "mom's", 'Mom’s'],
  ['first line\nsecond line', 'line  second', 'line second'],
  ['100% (a_b) [.*] "x" \\', '% (a_b) [.*] "x" \\', '% (a_b) [.*] "x" \\'],
])('highlights in %j the match of %j', (text, query, expected) => {
  const { before, match, after } = splitAtMatch(text, toSearchKey(query));
  expect(match).toBe(expected);
  expect(before + match + after).toBe(text.replace('\n', ' '));
});

it.each([
  ['ramen', '%'],
  ['ramen', 'r_men'],
  ['ramen', '.*'],
  ['がっこう', 'かっこう'],
])('finds no match in %j for %j', (text, query) => {
  expect(splitAtMatch(text, toSearchKey(query))).toBeNull();
});

it('shortens the text before a match near the end of a long note', () => {
  expect(splitAtMatch(`${'あ'.repeat(150)}ramen`, 'ramen').before).toBe(
    `…${'あ'.repeat(18)}`
  );
});
