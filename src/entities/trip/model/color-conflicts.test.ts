import { resolveColorConflicts } from './color-conflicts';

const DEFAULT_INDEXES = { DK: 3, GB: 3, FR: 0 };

function resolveTrips(...trips) {
  return resolveColorConflicts(
    trips.map(([groupingKey, startDate, endDate, isFlownOver]) => ({
      groupingKey,
      startDate,
      endDate,
      isFlownOver,
    })),
    (groupingKey) => DEFAULT_INDEXES[groupingKey]
  );
}

it('gives the place visited later a color that none of its neighbors has', () => {
  expect(
    resolveTrips(
      ['GB', '2020-01-01', '2020-01-02'],
      ['FR', '2024-04-25', '2024-04-28'],
      ['DK', '2024-04-28', '2024-04-30'],
      ['GB', '2024-05-01', '2024-05-03']
    )
  ).toEqual({ DK: 1 });
});

it('keeps the default color across a free day, beside a flown-over band, and beside the same place', () => {
  expect(
    resolveTrips(
      ['DK', '2024-04-28', '2024-04-29'],
      ['GB', '2024-05-01', '2024-05-01'],
      ['GB', '2024-05-02', '2024-05-03'],
      ['DK', '2024-05-03', '2024-05-03', true]
    )
  ).toEqual({});
});
