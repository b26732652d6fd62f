import { groupTripsByYear } from './trip-counts';

test('groupTripsByYear lists the newest year first and keeps the order within a year', () => {
  const trips = ['2023-12-31', '2024-08-01', '2024-02-01'].map((startDate) => ({
    startDate,
  }));
  expect(groupTripsByYear(trips)).toEqual([
    { year: 2024, trips: trips.slice(1) },
    { year: 2023, trips: trips.slice(0, 1) },
  ]);
});
