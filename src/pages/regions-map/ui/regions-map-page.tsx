import { Screen, ScreenHeader } from '@/shared/ui';

export function RegionsMapPage() {
  return (
    <Screen>
      <ScreenHeader title="RegionsMap" />
    </Screen>
  );
}
