import type * as Linking from 'expo-linking';
import type * as Localization from 'expo-localization';
import type * as Network from 'expo-network';
import type { AppStateStatic } from 'react-native';

import type { Device, DeviceLocale } from '@/shared/ports';

interface DeviceDependencies {
  appVersion: string;
  appState: AppStateStatic;
  linking: Pick<typeof Linking, 'openSettings'>;
  localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>;
  network: Pick<typeof Network, 'addNetworkStateListener'>;
  createUuid(): string;
  hideSplashScreen(): void;
}

function readLocale(
  localization: DeviceDependencies['localization']
): DeviceLocale {
  const locales = localization.getLocales();
  const [{ regionCode, measurementSystem }] = locales;
  const [{ uses24hourClock, firstWeekday }] = localization.getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    // A region can also be a UN M49 area, such as 419 for Latin America.
    countryCode: regionCode?.length === 2 ? regionCode : null,
    usesMetricUnits: measurementSystem !== 'us',
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

export function createDevice({
  appVersion,
  appState,
  linking,
  localization,
  network,
  createUuid,
  hideSplashScreen,
}: DeviceDependencies): Device {
  return {
    appVersion,
    createUuid,
    hideSplashScreen,
    getLocale: () => readLocale(localization),
    openSystemSettings: () => linking.openSettings(),
    subscribeToAppState(listener) {
      // The 'inactive' state, as under a system prompt, counts as foreground.
      let wasForeground = appState.currentState !== 'background';
      const subscription = appState.addEventListener('change', (state) => {
        const isForeground = state !== 'background';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
    subscribeToConnectivity(listener) {
      const subscription = network.addNetworkStateListener(({ isConnected }) =>
        listener(isConnected === true)
      );
      return () => subscription.remove();
    },
  };
}
