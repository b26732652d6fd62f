import { Screen, ScreenHeader } from '@/shared/ui';

export function CalendarPage() {
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
    </Screen>
  );
}
