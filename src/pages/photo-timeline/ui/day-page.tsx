import { Screen, ScreenHeader } from '@/shared/ui';

export function DayPage() {
  return (
    <Screen>
      <ScreenHeader title="Day" />
    </Screen>
  );
}
