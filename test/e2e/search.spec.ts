import { expect, test } from './support';

const KYOTO = { lat: 35.0394, lon: 135.7292 };
const HOME = { lat: 35.7, lon: 139.68 };
const LIBRARY = {
  assets: [
    { time: '2023-11-20T10:00+09:00', ...KYOTO },
    { time: '2024-05-03T10:00+09:00', ...KYOTO },
    { time: '2024-05-04T19:42+09:00', ...KYOTO },
    { time: '2024-05-11T08:00+09:00', ...HOME },
    { time: '2024-05-11T12:00+09:00', lat: 35.788, lon: 139.275 },
  ],
  places: [
    {
      type: 'point',
      label: 'Home',
      ...HOME,
      radiusM: 500,
      validFrom: null,
      validTo: null,
    },
  ],
  notes: [
    { assetId: 'asset-2', text: 'ramen stall' },
    { date: '2024-05-03', text: '100% <b>matcha</b> {{query}}' },
  ],
};

async function searchFor(page, query) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(query);
}

test('Acceptance 8: a photo note result opens that photo', async ({
  page,
  openApp,
}) => {
  await openApp(LIBRARY);
  await searchFor(page, 'RAMEN');
  await expect(page.getByTestId('search-match')).toHaveText('ramen');
  await page.getByRole('button', { name: /ramen stall/ }).click();

  await expect(page.getByText(/7:42/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('ramen stall');
});

test('Acceptance 9: a new search goes first and removes the oldest of 20', async ({
  page,
  openApp,
}) => {
  const queries = Array.from({ length: 20 }, (_, index) => `query ${index}`);
  await openApp({
    library: 'empty',
    deviceState: {
      searchHistory: queries.map((query) => ({ query, searchedAtMs: 0 })),
    },
  });
  async function submitQuery(query) {
    await searchFor(page, query);
    await page.getByRole('searchbox').press('Enter');
    await page.getByRole('button', { name: 'Clear text' }).click();
  }
  const rows = page.getByTestId('recent-search');

  await submitQuery('onsen');
  await expect(rows).toHaveText(['onsen', ...queries.slice(0, 19)]);

  await submitQuery(' QUERY 0 ');
  await page.getByRole('button', { name: 'Remove “onsen”' }).click();
  await expect(rows).toHaveText(['QUERY 0', ...queries.slice(1, 19)]);
});

test('a place lists its visits, which open their trip or day', async ({
  page,
  openApp,
}) => {
  await openApp(LIBRARY);
  await searchFor(page, 'とうきょう');
  await page.getByRole('button', { name: /^Tokyo.*2 photos/ }).click();
  await expect(page.getByText('2 visits · 2 photos')).toBeVisible();

  await page.getByRole('button', { name: /Ome trip · 1 photo/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Ome', exact: true })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Everyday · 1 photo/ }).click();
  await expect(page.getByRole('button', { name: 'Next day' })).toBeVisible();
});

test('special characters in notes and queries are plain text', async ({
  page,
  openApp,
}) => {
  await openApp(LIBRARY);
  await searchFor(page, '$t(places) .*');
  await expect(page.getByText('No results for “$t(places) .*”')).toBeVisible();

  await searchFor(page, '%');
  await expect(page.getByTestId('search-match')).toHaveText('%');
  await page.getByRole('button', { name: '<b>matcha</b> {{query}}' }).click();
  await expect(page.getByRole('textbox')).toHaveValue(LIBRARY.notes[1].text);
});
