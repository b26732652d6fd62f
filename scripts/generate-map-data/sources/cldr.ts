import { XMLParser } from 'fast-xml-parser';
import get from 'lodash/get';

import type { ReadSourceFile } from './source-files';

/** Names by ISO code. An alternative form has a key such as `US/short`. */
export type CldrNames = Record<'en' | 'ja', Map<string, string>>;

interface NameElement {
  '#text': string;
  type: string;
  alt?: string;
}

function parseElements(content: Buffer, path: string): NameElement[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return get(parser.parse(content), `ldml.localeDisplayNames.${path}`);
}

function parseNames(
  countries: Buffer,
  subdivisions: Buffer
): Map<string, string> {
  const names = new Map<string, string>();
  for (const { type, alt, '#text': name } of parseElements(
    countries,
    'territories.territory'
  ))
    names.set(alt ? `${type}/${alt}` : type, name);
  // Superscripts tell subdivisions of the same name apart.
  for (const { type, '#text': name } of parseElements(
    subdivisions,
    'subdivisions.subdivision'
  ))
    names.set(
      `${type.slice(0, 2)}-${type.slice(2)}`.toUpperCase(),
      name.replace(/[¹²³]/, '')
    );
  return names;
}

export function readCldrNames(readFile: ReadSourceFile): CldrNames {
  return {
    en: parseNames(
      readFile('englishCountryNames'),
      readFile('englishSubdivisionNames')
    ),
    ja: parseNames(
      readFile('japaneseCountryNames'),
      readFile('japaneseSubdivisionNames')
    ),
  };
}
