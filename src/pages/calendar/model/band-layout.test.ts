import * as fc from 'fast-check';
import times from 'lodash/times';

import { addDays } from '@/shared/lib/date';

import { groupTripsByMonth, layOutMonth, MAX_LANE_COUNT } from './band-layout';
import { toYearMonth } from './year-month';

/** Starts on a Friday. */
const MAY = toYearMonth('2026-05-01');

function createTrip(id, startDate, endDate = startDate, fields = {}) {
  return {
    id,
    groupingKey: id,
    startDate,
    endDate,
    isFlownOver: false,
    ...fields,
  };
}

function listSegments(trips, month = MAY) {
  const monthTrips = groupTripsByMonth(trips).get(month);
  return layOutMonth(month, monthTrips, 0).flatMap((week) => week.segments);
}

describe('layOutMonth', () => {
  it.each([
    ['2026-05-01', 0, [2, 7, 7, 7, 7, 1]],
    ['2026-05-01', 1, [3, 7, 7, 7, 7]],
    ['2026-05-01', 6, [1, 7, 7, 7, 7, 2]],
    ['2026-02-01', 0, [7, 7, 7, 7]],
    ['2024-02-01', 0, [3, 7, 7, 7, 5]],
  ])(
    'splits the month of %s into weeks from weekday %i',
    (date, firstWeekday, expected) => {
      const weeks = layOutMonth(toYearMonth(date), [], firstWeekday);
      expect(weeks.map((week) => week.dates.length)).toEqual(expected);
    }
  );

  it('wraps a band across weeks and months, with ends only at the ends of the trip', () => {
    const trips = [createTrip('FR', '2026-04-29', '2026-05-04')];
    expect([
      ...listSegments(trips, MAY - 1),
      ...listSegments(trips),
    ]).toMatchObject([
      { columnIndex: 3, columnCount: 2, hasStart: true, hasEnd: false },
      { columnIndex: 5, columnCount: 2, hasStart: false, hasEnd: false },
      { columnIndex: 0, columnCount: 2, hasStart: false, hasEnd: true },
    ]);
  });

  it('merges flown-over trips of one country and date, below ground trips', () => {
    const createFlight = (id, groupingKey, date) =>
      createTrip(id, date, date, { groupingKey, isFlownOver: true });
    const segments = listSegments([
      createFlight('a', 'CA', '2026-05-04'),
      createFlight('b', 'GL', '2026-05-04'),
      createFlight('c', 'CA', '2026-05-04'),
      createTrip('CA', '2026-05-04'),
      createFlight('d', 'CA', '2026-05-05'),
    ]);
    expect(
      segments.map(({ trips, laneIndex }) => [
        trips.map(({ id }) => id),
        laneIndex,
      ])
    ).toEqual([
      [['CA'], 0],
      [['a', 'c'], 1],
      [['b'], 2],
      [['d'], 0],
    ]);
  });

  it('keeps a lane for the longest trip when a day overflows', () => {
    const dayTrips = times(4, (index) =>
      createTrip(`day-${index}`, '2026-05-04')
    );
    const longTrip = createTrip('long', '2026-05-04', '2026-05-06');
    expect(listSegments([...dayTrips, longTrip])[0]).toMatchObject({
      trips: [longTrip],
      columnCount: 3,
    });
  });

  it('gives the trips of each day distinct lanes, and counts those without one', () => {
    const spans = fc.array(fc.tuple(fc.nat(40), fc.nat(12)), { maxLength: 25 });
    fc.assert(
      fc.property(spans, fc.nat(6), (tripSpans, firstWeekday) => {
        const trips = tripSpans.map(([start, length], index) =>
          createTrip(
            String(index),
            addDays('2026-04-25', start),
            addDays('2026-04-25', start + length)
          )
        );
        for (const week of layOutMonth(MAY, trips, firstWeekday)) {
          for (const date of week.dates) {
            const column = (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
            const dayTrips = trips.filter(
              (trip) => trip.startDate <= date && date <= trip.endDate
            );
            const segments = week.segments.filter(
              ({ columnIndex, columnCount }) =>
                columnIndex <= column && column < columnIndex + columnCount
            );
            const lanes = new Set(segments.map(({ laneIndex }) => laneIndex));
            const overflow = week.overflows.find(
              ({ localDate }) => localDate === date
            );

            expect(dayTrips).toEqual(
              expect.arrayContaining(
                segments.map((segment) => segment.trips[0])
              )
            );
            expect(lanes.size).toBe(Math.min(dayTrips.length, MAX_LANE_COUNT));
            expect(segments.length + (overflow?.hiddenCount ?? 0)).toBe(
              dayTrips.length
            );
            expect(Math.max(...lanes)).toBeLessThan(week.laneCount);
          }
        }
      })
    );
  });
});
