import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { Device, DeviceLocale } from '@/shared/ports';

import packageJson from '../../package.json';

const US_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  countryCode: 'US',
  usesMetricUnits: false,
  uses24HourClock: false,
  firstWeekday: 0,
};

export interface FakeDevice extends Device {
  setForeground(isForeground: boolean): void;
  setOnline(isOnline: boolean): void;
}

interface FakeDeviceOptions {
  locale?: Partial<DeviceLocale>;
  openSystemSettings?: Device['openSystemSettings'];
}

export function createFakeDevice({
  locale,
  openSystemSettings = async () => {},
}: FakeDeviceOptions = {}): FakeDevice {
  const deviceLocale = { ...US_LOCALE, ...locale };
  const foreground = createStore<boolean>(() => true);
  const online = createStore<boolean>(() => true);
  return {
    appVersion: packageJson.version,
    getLocale: () => deviceLocale,
    createUuid: () => createUuid(),
    hideSplashScreen() {},
    openSystemSettings,
    subscribeToAppState: (listener) =>
      foreground.subscribe((isForeground) => listener(isForeground)),
    subscribeToConnectivity: (listener) =>
      online.subscribe((isOnline) => listener(isOnline)),
    setForeground: foreground.setState,
    setOnline: online.setState,
  };
}
