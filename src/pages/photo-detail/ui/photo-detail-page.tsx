import { Screen, ScreenHeader } from '@/shared/ui';

export function PhotoDetailPage() {
  return (
    <Screen>
      <ScreenHeader title="PhotoDetail" />
    </Screen>
  );
}
