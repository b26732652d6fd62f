import { getDiagonalKm, getPointBounds } from '@/shared/lib/geo';

import { getAreaFrame } from './area-frame';
import { loadBundledRegionIndex } from './bundled-region-index';

const PLACES = {
  Shinjuku: { lat: 35.69, lon: 139.7 },
  Okutama: { lat: 35.81, lon: 139.1 },
  Oshima: { lat: 34.75, lon: 139.36 },
  Ogasawara: { lat: 27.09, lon: 142.19 },
  Honolulu: { lat: 21.31, lon: -157.86 },
  Hilo: { lat: 19.72, lon: -155.09 },
  Seattle: { lat: 47.61, lon: -122.33 },
  Miami: { lat: 25.76, lon: -80.19 },
  Anchorage: { lat: 61.22, lon: -149.9 },
  Nadi: { lat: -17.8, lon: 177.42 },
  Taveuni: { lat: -16.8, lon: -179.95 },
  Paris: { lat: 48.86, lon: 2.35 },
  Marseille: { lat: 43.3, lon: 5.37 },
  Cayenne: { lat: 4.92, lon: -52.31 },
  Harare: { lat: -17.83, lon: 31.05 },
  Naha: { lat: 26.21, lon: 127.68 },
  Nago: { lat: 26.59, lon: 127.98 },
  Ishigaki: { lat: 24.34, lon: 124.16 },
  Vatican: { lat: 41.902, lon: 12.453 },
};
type PlaceName = keyof typeof PLACES;

const regionIndex = loadBundledRegionIndex();
const frameVisit = (code: string, name: PlaceName) =>
  getAreaFrame(regionIndex, code, getPointBounds(PLACES[name]));

it.each<[string, PlaceName, PlaceName, PlaceName]>([
  ['JP-13', 'Shinjuku', 'Okutama', 'Ogasawara'],
  ['JP-13', 'Okutama', 'Shinjuku', 'Oshima'],
  ['JP-13', 'Ogasawara', 'Ogasawara', 'Shinjuku'],
  ['JP-47', 'Naha', 'Nago', 'Ishigaki'],
  ['US', 'Honolulu', 'Hilo', 'Seattle'],
  ['US', 'Seattle', 'Miami', 'Anchorage'],
  ['FR', 'Paris', 'Marseille', 'Cayenne'],
  ['FJ', 'Nadi', 'Taveuni', 'Harare'],
  ['FJ', 'Taveuni', 'Nadi', 'Harare'],
])('frames a visit to %s at %s with %s and without %s', (code, ...names) => {
  const { west, south, east, north } = frameVisit(code, names[0]);

  const containment = names.map((name) => {
    const { lat, lon } = PLACES[name];
    return (
      lat >= south && lat <= north && (lon < west ? lon + 360 : lon) <= east
    );
  });

  expect(containment).toEqual([true, true, false]);
});

it('shows the surroundings of a tiny country', () => {
  expect(getDiagonalKm(frameVisit('VA', 'Vatican'))).toBeGreaterThan(20);
});
