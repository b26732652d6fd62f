import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import { runToCompletion } from '@/shared/lib/task';
import { findBestMatches, toSearchKey } from '@/shared/lib/text';

import { createPlaceEntries } from './place-search';

const regionIndex = loadBundledRegionIndex();
const rows = [
  [35.6586, 139.7454, 900],
  [48.8584, 2.2945, 40],
  [45.76, 4.835, 7],
  [35.0394, 135.7292, 3],
].map(([lat, lon, photoCount]) => {
  const { regionCode, cityId } = regionIndex.locatePoint(lat, lon);
  return [regionCode, cityId, photoCount, `cover-${regionCode}`];
});
const entries = runToCompletion(createPlaceEntries(rows, regionIndex));

it.each([
  'kyoto',
  'Kyōto',
  'ＫＹＯＴＯ',
  'きょうと',
  'キョウト',
  '京都',
  ' kyo ',
])('puts Kyoto first for %j although Tokyo has more photos', (query) => {
  expect(findBestMatches(entries, toSearchKey(query))[0].place.name.en).toBe(
    'Kyoto'
  );
});

it('adds up the photos of a country across its regions', () => {
  expect(findBestMatches(entries, toSearchKey('フランス'))[0]).toMatchObject({
    placeId: { areaCode: 'FR' },
    photoCount: 47,
    coverAssetId: 'cover-FR-IDF',
  });
});

it('omits places without photos', () => {
  expect(findBestMatches(entries, 'osaka')).toEqual([]);
});
