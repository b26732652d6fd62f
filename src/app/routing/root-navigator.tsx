import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useDeviceStateStore } from '@/entities/device-state';
import { CalendarPage } from '@/pages/calendar';
import { OnboardingPage } from '@/pages/onboarding';
import { PhotoDetailPage } from '@/pages/photo-detail';
import { DayPage, TripPhotosPage } from '@/pages/photo-timeline';
import { RegionsMapPage } from '@/pages/regions-map';
import { PlaceVisitsPage, SearchPage } from '@/pages/search';
import { CreditsPage, HomeRegionPage, SettingsPage } from '@/pages/settings';
import { SkipPlaceEditorPage, SkipPlacesPage } from '@/pages/skip-places';
import { TripsPage } from '@/pages/trips';
import { COLORS } from '@/shared/config';
import type { StackRoutes, TabRoutes } from '@/shared/navigation';

import { FloatingTabBar } from './floating-tab-bar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Calendar" component={CalendarPage} />
      <Tab.Screen name="Trips" component={TripsPage} />
      <Tab.Screen name="Search" component={SearchPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const isOnboardingComplete = useDeviceStateStore(
    (state) => state.deviceState.isOnboardingComplete
  );
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboardingComplete ? (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingPage} />
          )}
          <Stack.Screen name="TripPhotos" component={TripPhotosPage} />
          <Stack.Screen name="Day" component={DayPage} />
          <Stack.Screen
            name="PhotoDetail"
            component={PhotoDetailPage}
            // A contained modal stays below toasts and sheets on iOS.
            options={{
              presentation: 'containedTransparentModal',
              animation: 'fade',
            }}
          />
          <Stack.Screen name="RegionsMap" component={RegionsMapPage} />
          <Stack.Screen name="PlaceVisits" component={PlaceVisitsPage} />
          <Stack.Screen name="SkipPlaces" component={SkipPlacesPage} />
          <Stack.Screen
            name="SkipPlaceEditor"
            component={SkipPlaceEditorPage}
          />
          <Stack.Screen name="HomeRegion" component={HomeRegionPage} />
          <Stack.Screen name="Credits" component={CreditsPage} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
