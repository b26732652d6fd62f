import { Screen, ScreenHeader } from '@/shared/ui';

export function SearchPage() {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
