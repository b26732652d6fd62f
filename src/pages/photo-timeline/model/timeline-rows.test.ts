import range from 'lodash/range';

import { selectBannerPhoto } from './banner-photo';
import { buildTimelineRows } from './timeline-rows';

const listRowTypes = (photoCount) =>
  buildTimelineRows([
    { localDate: '2024-05-03', assetIds: range(photoCount).map(String) },
  ]).map((row) => row.type);
const FULL_GRID = Array(10).fill('grid');

test.each([
  [0, ['note']],
  [1, ['dayBanner', 'grid', 'note']],
  [30, ['dayBanner', ...FULL_GRID, 'note']],
  [34, ['dayBanner', ...FULL_GRID, 'groupBanner', 'grid', 'grid', 'note']],
])('lays out a day of %i photos', (photoCount, expectedTypes) => {
  expect(listRowTypes(photoCount)).toEqual(expectedTypes);
});

test('selects a landscape favorite for the banner, and a portrait only when there is no landscape', () => {
  const landscape = {
    width: 4,
    height: 3,
    isFavorite: false,
    isAirborne: false,
  };
  const favorite = { ...landscape, isFavorite: true };
  const portrait = { ...favorite, width: 2 };
  expect(selectBannerPhoto([favorite, portrait, landscape])).toBe(favorite);
  expect(selectBannerPhoto([portrait, landscape, { ...landscape }])).toBe(
    landscape
  );
  expect(selectBannerPhoto([portrait])).toBe(portrait);
});
