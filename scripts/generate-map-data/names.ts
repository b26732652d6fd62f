import uniqBy from 'lodash/uniqBy';

import { type NamedPlace, toSearchKey } from '@/entities/region/index.domain';

/** Macrons, dots and lines below, and cedillas on letters that have them only in a romanization. */
const ROMANIZATION_MARKS =
  /[\u0304\u0323\u0331\u0332\u035f]|(?<=[dhz])\u0327/giu;
const ANNOTATIONS = /\s*[(（[].*|\s+\/.*|[|;].*/;

function cleanName(name: string): string {
  return name.replace(ANNOTATIONS, '').trim() || name;
}

/** Drops aliases that search cannot tell from a name or an earlier alias. */
export function toNamedPlace(
  englishName: string,
  japaneseName: string | undefined,
  aliases: string[]
): NamedPlace {
  const decomposedName = cleanName(englishName).normalize('NFD');
  const en = decomposedName.replace(ROMANIZATION_MARKS, '').normalize('NFC');
  const ja = cleanName(japaneseName ?? en);
  const nameKeys = [en, ja].map(toSearchKey);
  return {
    name: { en, ja },
    aliases: uniqBy(aliases.map(cleanName), toSearchKey).filter(
      (alias) => !nameKeys.includes(toSearchKey(alias))
    ),
  };
}
