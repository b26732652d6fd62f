import { AxeBuilder } from '@axe-core/playwright';
import mapValues from 'lodash/mapValues';

import * as namespaces from '../../src/shared/i18n/messages';
import { expect, test } from './support';
import { getBands, getDay } from './support/calendar';

const SYSTEM_ALLOW_LABELS = {
  en: 'Allow Full Access',
  ja: 'フルアクセスを許可',
};

/** Visits every screen as a new user with the sample library, and calls `checkScreen` on each. */
async function visitEveryScreen(page, language, checkScreen) {
  const messages = mapValues(namespaces, language);
  const {
    common,
    onboarding,
    photoDetail,
    places,
    regionsMap,
    search,
    settings,
    timeline,
  } = messages;
  const find = (role, name) => page.getByRole(role, { name }).first();
  const press = (name, role = 'button') => find(role, name).click();
  async function checkWhenVisible(screenName, locator) {
    await expect(locator).toBeVisible();
    await checkScreen(screenName);
  }

  await checkWhenVisible('Access step', find('button', onboarding.continue));
  await press(onboarding.continue);
  await press(SYSTEM_ALLOW_LABELS[language]);
  await checkWhenVisible(
    'Home step',
    page.getByText(/Tokyo · Japan|東京都 · 日本/)
  );
  await press(onboarding.continue);
  await checkWhenVisible('Places step', find('checkbox', places.roles.home));
  await press(onboarding.skipPlaces.finish);

  await checkWhenVisible('Calendar', getBands(page).first());
  await getDay(page, '2026-12-13').click();
  await checkWhenVisible('Day view', find('button', timeline.nextDay));
  await page.getByRole('textbox').fill('Ome river');
  await press(common.back);
  await getBands(page)
    .filter({ hasText: /Okinawa|沖縄/ })
    .first()
    .click();
  const firstPhoto = find('button', /^Photo 1 of|枚中1枚目/);
  await checkWhenVisible('Trip Photos', firstPhoto);
  await firstPhoto.click();
  await checkWhenVisible('Photo Detail', find('switch', photoDetail.favorite));
  await press(common.close);
  await expect(find('switch', photoDetail.favorite)).toBeHidden();
  await press(common.back);

  await press(common.tabs.trips, 'tab');
  await checkWhenVisible('Trips', find('button', /Okinawa|沖縄/));
  await press(regionsMap.title);
  await checkWhenVisible(
    'Regions map',
    page.getByText(/47 (prefectures|都道府県)/)
  );
  await press(common.back);

  await press(common.tabs.search, 'tab');
  await checkWhenVisible('Search', find('heading', search.recentDestinations));
  await page.getByRole('searchbox').fill('ome');
  await checkWhenVisible('Search results', find('heading', search.dayNotes));
  await press(/^(Ome|青梅)/);
  await checkWhenVisible('Place visits', find('button', '2026'));
  await press(common.back);

  await press(common.tabs.settings, 'tab');
  await checkWhenVisible('Settings', find('button', settings.library.rescan));
  for (const title of [settings.home, settings.about.credits]) {
    await press(title);
    await checkWhenVisible(title, find('button', common.back));
    await press(common.back);
  }
  await press(settings.skipPlaces);
  await checkWhenVisible('Places to Skip', find('button', places.add));
  await press(places.add);
  await find('button', places.typeHints.point).click({ trial: true });
  await checkScreen('Place type sheet');
  await press(places.typeHints.point);
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkWhenVisible('Place editor', find('slider', places.radius));
}

for (const language of ['en', 'ja']) {
  test(`no screen has a serious accessibility violation or contacts another host (${language})`, async ({
    page,
    context,
    baseURL,
    openApp,
    expectedErrors,
  }) => {
    test.slow();
    const origins = new Set();
    context.on('request', (request) =>
      origins.add(new URL(request.url()).origin)
    );
    // Reanimated logs this notice in a development build.
    expectedErrors.push(/\[Reanimated\] Reduced motion setting is enabled/);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp({ onboarding: 'show', language });

    await visitEveryScreen(page, language, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations, screenName).toEqual([]);
    });
    expect([...origins]).toEqual([new URL(baseURL).origin]);
  });
}
