import { Screen, ScreenHeader } from '@/shared/ui';

export function OnboardingPage() {
  return (
    <Screen>
      <ScreenHeader title="Onboarding" />
    </Screen>
  );
}
