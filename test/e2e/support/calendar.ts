import { expect, type Page } from '@playwright/test';

export const PLACES = {
  auckland: { lat: -36.87, lon: 174.76 },
  dubai: { lat: 25.2, lon: 55.27 },
  paris: { lat: 48.858, lon: 2.294 },
  seoul: { lat: 37.57, lon: 126.98 },
  tokyo: { lat: 35.69, lon: 139.7 },
};

/** 06:00 UTC is on the same date in every entry of `PLACES`. */
export function createPhotos(place: keyof typeof PLACES, ...dates: string[]) {
  return dates.map((date) => ({ time: `${date}T06:00Z`, ...PLACES[place] }));
}

/** Omits the bands of off-screen months. */
export function getBands(page: Page) {
  return page.getByTestId('trip-band').and(page.getByRole('button'));
}

export function getDay(page: Page, localDate: string) {
  return page.getByTestId(`day-${localDate}`);
}

export function getTitle(page: Page, monthName = '') {
  return page.getByRole('button', { name: `${monthName}, choose a month` });
}

/** `optionName` starts with the month and year, as in "May 2024". */
export async function pickMonth(page: Page, optionName: string) {
  const picker = page.getByRole('dialog', { name: 'Choose a month' });
  await getTitle(page).first().click();
  await picker
    .getByRole('radio', { name: /\d{4}/.exec(optionName)![0] })
    .click();
  await picker.getByRole('button', { name: optionName }).click();
  await expect(picker).toBeHidden();
}
