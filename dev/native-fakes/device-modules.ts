import type { Calendar, Locale } from 'expo-localization';
import type { NetworkState } from 'expo-network';
import type { AppStateStatus } from 'react-native';

import { createEventSource } from './event-source';

/** React Native's `AppState`, expo-network and expo-localization. The default locale is the United States'. */
export function createFakeDeviceModules(
  locale: Partial<Locale> = {},
  calendar: Partial<Calendar> = {}
) {
  const appStateEvents = createEventSource<AppStateStatus>();
  const networkEvents = createEventSource<NetworkState>();
  return {
    appState: {
      currentState: 'active',
      addEventListener: (
        _type: 'change',
        listener: (state: AppStateStatus) => void
      ) => appStateEvents.addListener(listener),
    },
    network: { addNetworkStateListener: networkEvents.addListener },
    localization: {
      getLocales: () => [
        {
          languageTag: 'en-US',
          regionCode: 'US',
          measurementSystem: 'us',
          ...locale,
        },
      ],
      getCalendars: () => [
        { uses24hourClock: false, firstWeekday: 1, ...calendar },
      ],
    },
    emitAppState: appStateEvents.emitEvent,
    emitNetworkState: networkEvents.emitEvent,
  };
}
