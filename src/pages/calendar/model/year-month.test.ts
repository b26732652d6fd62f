import { fillMonthGaps, getMonthDate, toYearMonth } from './year-month';

it('fills the months between dates, except toward an outlying date', () => {
  const dates = ['2027-01-07', '2099-12-31', '2026-11-30', '1970-01-01'];
  const months = fillMonthGaps(dates.map(toYearMonth));
  expect(months.map((month) => getMonthDate(month))).toEqual([
    '1970-01-01',
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
    '2099-12-01',
  ]);
});
