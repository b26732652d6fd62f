import { createDevice } from '@/app/adapters';

import { createFakeDevice } from '../../dev/adapters/fake-device';
import { createFakeDeviceModules } from '../../dev/native-fakes/device-modules';

function createAdapter({ openSystemSettings } = {}) {
  const modules = createFakeDeviceModules();
  return {
    ...createDevice({
      ...modules,
      linking: { openSettings: openSystemSettings },
    }),
    setOnline: (isConnected) => modules.emitNetworkState({ isConnected }),
    setForeground(isForeground) {
      modules.emitAppState('inactive');
      modules.emitAppState(isForeground ? 'active' : 'background');
    },
  };
}

describe.each([
  ['dev stand-in', createFakeDevice],
  ['Expo libraries', createAdapter],
])('Device: %s', (_, createFixture) => {
  test('numbers Sunday as 0 in the locale of a US phone', () => {
    expect(createFixture().getLocale()).toEqual({
      languageTags: ['en-US'],
      countryCode: 'US',
      usesMetricUnits: false,
      uses24HourClock: false,
      firstWeekday: 0,
    });
  });

  test.each([
    ['subscribeToAppState', 'setForeground'],
    ['subscribeToConnectivity', 'setOnline'],
  ])(
    '%s reports each change until unsubscribed',
    (subscribeMethod, setMethod) => {
      const device = createFixture();
      const listener = jest.fn();
      const unsubscribe = device[subscribeMethod](listener);
      device[setMethod](false);
      device[setMethod](true);
      unsubscribe();
      device[setMethod](false);
      expect(listener.mock.calls).toEqual([[false], [true]]);
    }
  );

  test('reports nothing while the app stays in the foreground, as under a system prompt', () => {
    const device = createFixture();
    const listener = jest.fn();
    device.subscribeToAppState(listener);
    device.setForeground(true);
    expect(listener).not.toHaveBeenCalled();
  });

  test('opens the system settings', async () => {
    const openSystemSettings = jest.fn(async () => {});
    await createFixture({ openSystemSettings }).openSystemSettings();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test('the Expo adapter reports no country for a multi-country region', () => {
  const modules = createFakeDeviceModules(
    { languageTag: 'es-419', regionCode: '419', measurementSystem: null },
    { uses24hourClock: null, firstWeekday: 2 }
  );
  expect(createDevice(modules).getLocale()).toEqual({
    languageTags: ['es-419'],
    countryCode: null,
    usesMetricUnits: true,
    uses24HourClock: true,
    firstWeekday: 1,
  });
});
