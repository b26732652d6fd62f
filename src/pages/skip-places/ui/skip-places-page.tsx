import { Screen, ScreenHeader } from '@/shared/ui';

export function SkipPlacesPage() {
  return (
    <Screen>
      <ScreenHeader title="SkipPlaces" />
    </Screen>
  );
}
