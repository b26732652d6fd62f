import uniqBy from 'lodash/uniqBy';
import { toHiragana } from 'wanakana';

import type { Coordinates } from '@/shared/lib/geo';

import { parseJson, type ReadSourceFile } from './source-files';

export interface Municipality {
  /** JIS X 0402. */
  jisCode: string;
  regionCode: string;
  japaneseName: string;
  /** Hiragana, with the suffix for city, ward, town or village. */
  reading: string;
  /** Position of the municipal office. */
  center?: Coordinates;
}

/** Name and half-width katakana reading by JIS code. */
type Readings = Record<string, [string, string]>;

interface Center {
  state_ja: string;
  city_ja: string;
  latitude: number;
  longitude: number;
}

/** Postal names start with the county or island, and a designated city appears once per ward. */
function toMunicipalityName([name, katakana]: [string, string]): [
  string,
  string,
] {
  const reading = toHiragana(katakana.normalize('NFKC'));
  if (/.市.+区$/.test(name))
    return [
      name.replace(/市.+/, '市'),
      reading.replace(/^(ひろしま|きたきゅうしゅう|.+?)し.+/, '$1し'),
    ];
  if (/.郡.+[町村]$/.test(name))
    return [name.replace(/^.+?郡/, ''), reading.replace(/^.+ぐん/, '')];
  return [
    name.replace(/^(..)島\1/, '$1'),
    reading.replace(/^(.+)じま\1/, '$1'),
  ];
}

export function readMunicipalities(readFile: ReadSourceFile): Municipality[] {
  const { pref } = parseJson<{ pref: Readings }>(
    readFile('prefectureReadings')
  );
  const { city } = parseJson<{ city: Readings }>(
    readFile('municipalityReadings')
  );
  const toKey = (prefecture: string, name: string) =>
    `${prefecture}${name}`.replace('ヶ', 'ケ');
  const centers = new Map(
    parseJson<Center[]>(readFile('municipalityCenters')).map((center) => [
      toKey(center.state_ja, center.city_ja),
      { lat: center.latitude, lon: center.longitude },
    ])
  );
  const municipalities = Object.entries(city).map(([jisCode, postalName]) => {
    const [japaneseName, reading] = toMunicipalityName(postalName);
    const prefectureCode = jisCode.slice(0, 2);
    const center = centers.get(toKey(pref[prefectureCode][0], japaneseName));
    return {
      jisCode,
      regionCode: `JP-${prefectureCode}`,
      japaneseName,
      reading,
      center,
    };
  });
  return uniqBy(
    municipalities,
    (entry) => entry.regionCode + entry.japaneseName
  );
}

/** Hiragana readings by region code. */
export function readPrefectureReadings(
  readFile: ReadSourceFile
): Map<string, string> {
  const { pref } = parseJson<{ pref: Readings }>(
    readFile('prefectureReadings')
  );
  return new Map(
    Object.entries(pref).map(([code, [, katakana]]) => [
      `JP-${code}`,
      toHiragana(katakana.normalize('NFKC')),
    ])
  );
}
