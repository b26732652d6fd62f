import { Screen, ScreenHeader } from '@/shared/ui';

export function HomeRegionPage() {
  return (
    <Screen>
      <ScreenHeader title="HomeRegion" />
    </Screen>
  );
}
