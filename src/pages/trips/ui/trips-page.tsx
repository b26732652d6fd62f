import { Screen, ScreenHeader } from '@/shared/ui';

export function TripsPage() {
  return (
    <Screen>
      <ScreenHeader title="Trips" />
    </Screen>
  );
}
