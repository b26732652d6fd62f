import { Screen, ScreenHeader } from '@/shared/ui';

export function TripPhotosPage() {
  return (
    <Screen>
      <ScreenHeader title="TripPhotos" />
    </Screen>
  );
}
