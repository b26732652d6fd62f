import type { Paths64 } from 'clipper2-ts';
import { read } from 'shapefile';

import { toPolygons } from '../geometry/paths';
import type { ReadSourceFile } from './source-files';

export interface AdminUnit {
  id: string;
  countryCode: string;
  /** May be a placeholder or out of date. */
  isoCode: string;
  names: string[];
  japaneseName: string;
  polygons: Paths64[];
}

export async function readAdminUnits(
  readFile: ReadSourceFile
): Promise<AdminUnit[]> {
  const { features } = await read(
    readFile('naturalEarthShapes'),
    readFile('naturalEarthAttributes'),
    { encoding: 'utf-8' }
  );
  return features.map(({ geometry, properties }) => {
    const getText = (key: string) =>
      String(properties?.[key] ?? '')
        .replaceAll('\0', '')
        .trim();
    return {
      id: getText('adm1_code'),
      countryCode: getText('iso_a2'),
      isoCode: getText('iso_3166_2'),
      names: [getText('name_en'), getText('name')].filter(Boolean),
      japaneseName: getText('name_ja'),
      polygons: toPolygons(geometry),
    };
  });
}
