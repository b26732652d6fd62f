import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LocalDate } from '../lib/date';

export type TabRoutes = {
  Calendar: undefined;
  Trips: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TripPhotos: { tripId: string };
  Day: { localDate: LocalDate };
  PhotoDetail: {
    /** The photos to swipe through, in order. */
    assetIds: readonly string[];
    initialAssetId: string;
    showsCoordinates?: boolean;
  };
  RegionsMap: undefined;
  /** `areaCode` is a country code or a region code. */
  PlaceVisits: { areaCode: string } | { cityId: number };
  SkipPlaces: undefined;
  SkipPlaceEditor: { type: 'point' | 'region'; skipPlaceId?: string };
  HomeRegion: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useStackNavigation = useNavigation<
  NativeStackNavigationProp<StackRoutes>
>;
