import { expect, test } from './support';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Bands of the sample library's newest month. */
async function expectOnlyRealTrips(page) {
  await expect(
    page.getByRole('button', { name: /^Ome/ }).first()
  ).toBeAttached();
  await expect(page.getByRole('button', { name: /^Tokyo/ })).toHaveCount(0);
}

test('accepting the defaults gives a calendar without everyday trips in four taps', async ({
  page,
  openApp,
}) => {
  await openApp({ onboarding: 'show' });
  await clickButton(page, 'Continue');
  await clickButton(page, 'Allow Full Access');
  await expect(page.getByText('Tokyo · Japan')).toBeVisible();
  await clickButton(page, 'Continue');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /^Home/,
    /^Work/,
  ]);
  await clickButton(page, 'Show My Calendar');
  await expectOnlyRealTrips(page);

  await page.reload();
  await expectOnlyRealTrips(page);
});

test('denied access recovers on return from the system settings', async ({
  page,
  openApp,
}) => {
  await openApp({ onboarding: 'show', library: 'empty' });
  await clickButton(page, 'Continue');
  await clickButton(page, 'Don’t Allow');
  await clickButton(page, 'Open Settings');
  await page.getByRole('radio', { name: 'Full Access' }).click();
  await page.getByRole('button', { name: 'Back to Tabiobi' }).click();

  await expect(
    page.getByRole('radio', { name: 'United States', checked: true })
  ).toBeVisible();
});

test('a home found by search is stored, also without photo access', async ({
  page,
  openApp,
}) => {
  await openApp({ onboarding: 'show', access: 'denied' });
  await clickButton(page, 'Continue Without Photos');
  await page.getByRole('searchbox').fill('ながの');
  await page.getByRole('radio', { name: /Nagano/ }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Show My Calendar');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Home Nagano' })).toBeVisible();
});

for (const answer of ['Skip These Places', 'No Thanks']) {
  test(`the Calendar offers skipped suggestions until "${answer}"`, async ({
    page,
    openApp,
  }) => {
    const controls = await openApp({ onboarding: 'show' });
    await clickButton(page, 'Continue');
    await clickButton(page, 'Allow Full Access');
    await expect(page.getByText('Tokyo · Japan')).toBeVisible();
    await clickButton(page, 'Continue');
    await clickButton(page, 'Not now');
    await clickButton(page, answer);
    await expect
      .poll(async () =>
        String(await controls.listStorageEntries('device-state'))
      )
      .toMatch(/"analyzedPhotoCount":[1-9]/);

    await page.reload();
    if (answer === 'No Thanks')
      await expect(
        page.getByRole('button', { name: /^Tokyo/ }).first()
      ).toBeAttached();
    else await expectOnlyRealTrips(page);
    await expect(page.getByRole('button', { name: answer })).toHaveCount(0);
  });
}

test('the home list stays usable in a short window', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openApp({ onboarding: 'show', library: 'empty', access: 'denied' });
  await clickButton(page, 'Continue Without Photos');
  await expect(page.getByRole('radio', { name: 'Alabama' })).toBeInViewport({
    ratio: 1,
  });
});
