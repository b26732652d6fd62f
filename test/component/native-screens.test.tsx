import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { createApp } from '@/app/entrypoint';
import { svgMapRenderer } from '@/features/render-svg-map';

import {
  createAssets,
  createFakePhotoLibrary,
  createTestAdapters,
} from '../support';
import { enableNativeStyles } from '../support/native-styles';
import { launchServices } from '../support/test-services';

const WAIT_OPTIONS = { timeout: 30_000 };
const HOME_PLACE = {
  type: 'point',
  label: 'Apartment',
  lat: 35.68,
  lon: 139.76,
  radiusM: 500,
  validFrom: null,
  validTo: null,
} as const;

// The query cache's expiry timers would keep the process alive.
jest.useFakeTimers({ advanceTimers: true });
jest.setTimeout(180_000);
enableNativeStyles();

const findElement = (role: string, name?: string | RegExp) =>
  screen
    .findAllByRole(role, { name }, WAIT_OPTIONS)
    .then(([element]) => element);
const pressElement = async (name: string | RegExp, role = 'button') =>
  fireEventAsync.press(await findElement(role, name));
const layOutMap = async (label: string | RegExp) =>
  fireEventAsync(
    await screen.findByLabelText(label, {}, WAIT_OPTIONS),
    'layout',
    {
      nativeEvent: { layout: { width: 390, height: 400 } },
    }
  );

async function renderApp(isOnboardingComplete: boolean) {
  const assets = createAssets([
    { time: '2024-05-03T10:00+09:00', lat: 35.01, lon: 135.77 },
  ]);
  const adapters = createTestAdapters({
    photoLibrary: createFakePhotoLibrary({ assets }),
    mapRenderer: svgMapRenderer,
  });
  const { deviceStateStore, skipPlaceStore } = await launchServices(adapters);
  await deviceStateStore.getState().updateDeviceState({ isOnboardingComplete });
  await skipPlaceStore.getState().addSkipPlace(HOME_PLACE);
  const App = createApp(adapters);
  await renderAsync(<App />);
}

test('every screen opens with native components and styles, without a logged error', async () => {
  const consoleError = jest.spyOn(console, 'error');
  // NativeWind logs this way when a changed class remounts a component.
  const consoleLog = jest.spyOn(console, 'log');
  await renderApp(false);
  await pressElement('Continue');
  await screen.findByText('Kyoto · Japan', {}, WAIT_OPTIONS);
  expect(await findElement('searchbox')).toHaveStyle({ fontFamily: 'Inter' });
  await pressElement('Continue');
  await screen.findByText('Show My Calendar', {}, WAIT_OPTIONS);
  await pressElement('Show My Calendar');

  await pressElement(/^Friday, May 3/);
  await pressElement(/^Photo 1 of/);
  await findElement('switch', 'Favorite');
  await pressElement('Close');
  await pressElement('Back');

  await pressElement('Trips', 'tab');
  await pressElement('Regions Map');
  await layOutMap(/^Map of/);
  await screen.findByTestId('map-marker', {}, WAIT_OPTIONS);
  await pressElement('Back');

  await pressElement('Search', 'tab');
  await fireEventAsync.changeText(await findElement('searchbox'), 'kyoto');
  await pressElement(/^Kyoto/);
  await pressElement(/Kyoto trip/);
  await findElement('button', /^Photo 1 of/);
  await pressElement('Back');
  await pressElement('Back');

  await pressElement('Settings', 'tab');
  for (const name of [/^Home/, /credits/i]) {
    await pressElement(name);
    await pressElement('Back');
  }
  await pressElement(/^Places to Skip/);
  await pressElement(/^Apartment/);
  await layOutMap('Map of the place');
  await findElement('img', 'Center of the place');
  expect(screen.getByLabelText('Radius')).toHaveProp('accessibilityLabel');

  // Timers also fire between steps, outside `act`.
  expect(
    consoleError.mock.calls.filter(([message]) => !/act\(/.test(message))
  ).toEqual([]);
  expect(consoleLog).not.toHaveBeenCalled();
});

test('the hardware back button returns to the previous onboarding step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(false);
  await pressElement('Continue');
  await screen.findByText('Step 2 of 3');

  const [, handleBack] = addListener.mock.lastCall!;
  await act(async () => expect(handleBack()).toBe(true));
  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

test('activating the toast with a screen reader undoes a deletion', async () => {
  jest
    .spyOn(AccessibilityInfo, 'isScreenReaderEnabled')
    .mockResolvedValue(true);
  await renderApp(true);
  await pressElement('Settings', 'tab');
  await pressElement(/^Places to Skip/);
  await pressElement('Delete Apartment');
  await findElement('heading', 'No places yet');

  await fireEventAsync.press(screen.getByText('Deleted Apartment'));
  expect(await findElement('button', /^Apartment/)).toBeVisible();
});
