import {
  createPlaceFormSchema,
  formatRadius,
  parseRadiusM,
} from './place-form';

const METERS_PER_MILE = 1609.344;
const VALUES = {
  type: 'point',
  label: ' Home ',
  lat: 35.7,
  lon: 139.68,
  radiusM: '0.5',
  regionCode: '',
  validFrom: '',
  validTo: '　',
};

function parseForm(changes) {
  return createPlaceFormSchema(1000).safeParse({ ...VALUES, ...changes });
}

it('stores only the fields of the place type, with blank dates as null', () => {
  expect(parseForm({}).data).toEqual({
    type: 'point',
    label: 'Home',
    lat: 35.7,
    lon: 139.68,
    radiusM: 500,
    validFrom: null,
    validTo: null,
  });
});

it.each([
  '2024-03-05',
  '2024/3/5',
  ' 2024.3.05 ',
  '20240305',
  '2024年3月5日',
  '２０２４ー０３ー０５',
])('reads the date %j', (validFrom) => {
  expect(parseForm({ validFrom }).data.validFrom).toBe('2024-03-05');
});

it.each(['1.5', '1,5', ' １．５ '])('reads the radius %j', (radiusM) => {
  expect(parseForm({ radiusM }).data.radiusM).toBe(1500);
});

it.each([
  [{ radiusM: '' }, 'radiusM', 'radiusOutOfRange'],
  [{ radiusM: 'far' }, 'radiusM', 'radiusOutOfRange'],
  [{ radiusM: '100.1' }, 'radiusM', 'radiusOutOfRange'],
  [{ validFrom: '01/02/2024' }, 'validFrom', 'dateInvalid'],
  [{ validTo: '2023-02-29' }, 'validTo', 'dateInvalid'],
  [
    { validFrom: '2024/10/1', validTo: '2024/9/1' },
    'validTo',
    'dateRangeReversed',
  ],
  [{ type: 'region' }, 'regionCode', 'regionRequired'],
])('rejects %j at the field %s', (changes, field, message) => {
  expect(parseForm(changes).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it.each([100, 500, 805, 2300, 100_000])(
  'keeps an unedited radius of %d m when shown in miles',
  (radiusM) => {
    expect(
      parseRadiusM(formatRadius(radiusM, METERS_PER_MILE), METERS_PER_MILE)
    ).toBe(radiusM);
  }
);
