import {
  addDays,
  fromEpochDay,
  getLocalDate,
  isWeekend,
  toEpochDay,
  toEpochWeek,
} from './local-date';

test.each([
  ['1969-12-31', -1],
  ['1970-01-01', 0],
  ['2099-12-31', 47_481],
])('%s converts to and from epoch day %i', (localDate, epochDay) => {
  expect(toEpochDay(localDate)).toBe(epochDay);
  expect(fromEpochDay(epochDay)).toBe(localDate);
});

test('addDays crosses a leap day and a year boundary', () => {
  expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
  expect(addDays('2024-01-01', -1)).toBe('2023-12-31');
});

test.each(['1969-12-22', '2024-06-03'])(
  'the week from Monday %s ends with its weekend',
  (monday) => {
    const days = Array.from(
      { length: 8 },
      (_, index) => toEpochDay(monday) + index
    );
    expect(days.filter(isWeekend)).toEqual(days.slice(5, 7));
    expect(
      days.filter((day) => toEpochWeek(day) === toEpochWeek(days[0]))
    ).toEqual(days.slice(0, 7));
  }
);

test.each([
  ['2024-03-31T18:14:59.999Z', 'Asia/Kathmandu', '2024-03-31'],
  ['2024-03-31T18:15:00Z', 'Asia/Kathmandu', '2024-04-01'],
  ['2011-12-30T09:59:59Z', 'Pacific/Apia', '2011-12-29'],
  ['2011-12-30T10:00:00Z', 'Pacific/Apia', '2011-12-31'],
  ['1970-01-01T00:00:00Z', 'America/New_York', '1969-12-31'],
])('%s in %s is on %s', (time, tzId, expected) => {
  expect(getLocalDate(Date.parse(time), tzId)).toBe(expected);
});
