import { Screen, ScreenHeader } from '@/shared/ui';

export function CreditsPage() {
  return (
    <Screen>
      <ScreenHeader title="Credits" />
    </Screen>
  );
}
