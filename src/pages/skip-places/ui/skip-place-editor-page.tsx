import { Screen, ScreenHeader } from '@/shared/ui';

export function SkipPlaceEditorPage() {
  return (
    <Screen>
      <ScreenHeader title="SkipPlaceEditor" />
    </Screen>
  );
}
