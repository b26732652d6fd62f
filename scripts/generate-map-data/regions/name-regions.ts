import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { decodeNames, type NamedPlace } from '@/entities/region/index.domain';

import countryCorrections from '../corrections/countries.json';
import regionCorrections from '../corrections/region-names.json';
import { toNamedPlace } from '../names';
import type { Sources } from '../sources';
import { findUnitRegion } from './label-land';
import { isRenumbered, type Subdivisions } from './subdivisions';

const CORRECTED_NAMES = new Map(
  Object.entries({
    ...countryCorrections.names,
    ...regionCorrections.names,
  }).map(([code, names]) => [code, decodeNames(names)])
);
const ENGLISH_SUFFIX =
  / (County|Department|District|Governorate|Municipality|Prefecture|Province|Region)$/;
/** Names that would be a bare adjective without their suffix. */
const NEEDS_SUFFIX =
  /^(Capital|Central|Federal|(North|South)?-?(east|west)?(ern)?) \w+$|Capital \w+$/i;

const ISLAND_NAME = /^[ァ-ヴー・]+諸?島/;

/** Returns a function that names a country or a region. */
export function createNameFinder(
  { adminUnits, cldrNames, isoSubdivisions, prefectureReadings }: Sources,
  subdivisions: Subdivisions
): (code: string) => NamedPlace {
  const isoNames = new Map(
    isoSubdivisions.map(({ code, name }) => [code, name])
  );
  const unitsByRegion = groupBy(adminUnits, (unit) =>
    findUnitRegion(unit, subdivisions)
  );

  /** Preferred name first. */
  function listNames(code: string, language: 'en' | 'ja'): string[] {
    const [unit, otherUnit] = code.includes('-')
      ? (unitsByRegion[code] ?? [])
      : [];
    const cldrKeys =
      code.includes('-') && isRenumbered(code)
        ? []
        : [code, `${code}/short`, `${code}/variant`];
    return compact([
      CORRECTED_NAMES.get(code)?.name[language],
      ...cldrKeys.map((key) =>
        cldrNames[language].get(key)?.replace('&', 'and')
      ),
      otherUnit
        ? undefined
        : { en: unit?.names[0], ja: unit?.japaneseName }[language],
      language === 'en' && isoNames.get(code),
    ]);
  }

  return (code) => {
    const [en, ...englishAliases] = listNames(code, 'en');
    const [ja, ...japaneseAliases] = listNames(code, 'ja');
    if (!ja)
      throw new Error(
        `No Japanese name for ${code} (${en}); add one to corrections/region-names.json`
      );
    return toNamedPlace(
      CORRECTED_NAMES.has(code) || NEEDS_SUFFIX.test(en)
        ? en
        : en.replace(ENGLISH_SUFFIX, ''),
      ja,
      compact([
        prefectureReadings.get(code),
        ISLAND_NAME.test(ja)
          ? ja.replace('諸島', 'しょとう').replace('島', 'とう')
          : undefined,
        ...(CORRECTED_NAMES.get(code)?.aliases ?? []),
        ...englishAliases,
        ...japaneseAliases,
      ])
    );
  };
}
