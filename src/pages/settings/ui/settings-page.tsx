import { Screen, ScreenHeader } from '@/shared/ui';

export function SettingsPage() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
