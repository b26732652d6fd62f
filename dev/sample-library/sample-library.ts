import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { createEverydayStops } from './everyday-stops';
import { ITINERARY } from './itinerary';
import { expandDay, parseStop, type SampleAsset } from './stop';

/** Three years of a life in Tokyo, oldest first. Every call returns equal assets. */
export function createSampleLibrary(): SampleAsset[] {
  const tripStops = ITINERARY.map(parseStop);
  const stops = [...tripStops, ...createEverydayStops(tripStops)];
  const assets = Object.values(groupBy(stops, 'localDate')).flatMap(expandDay);
  return sortBy(assets, 'takenAtMs');
}
