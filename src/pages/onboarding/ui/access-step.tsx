import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  AccessMessage,
  canReadPhotos,
  useScanStore,
} from '@/features/scan-library';
import { Button, Icon, ScreenFooter, Text } from '@/shared/ui';

import { CalendarIllustration } from './calendar-illustration';
import { StepTitle } from './step-title';

const PRIVACY_STATEMENTS = [
  { key: 'onDevice', icon: Smartphone },
  { key: 'noUpload', icon: CloudOff },
  { key: 'noTracking', icon: ShieldCheck },
] as const;

export function AccessStep({ onComplete }: { onComplete(): void }) {
  const { t } = useTranslation('onboarding');
  const access = useScanStore((state) => state.access);
  const requestAccess = useScanStore((state) => state.requestAccess);
  const [initialAccess] = useState(access);
  const hasGainedAccess =
    canReadPhotos(access) && !canReadPhotos(initialAccess);

  useEffect(() => {
    if (hasGainedAccess) onComplete();
  }, [hasGainedAccess, onComplete]);

  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
        {access !== 'denied' && <CalendarIllustration />}
        <StepTitle title={t('access.title')} hint={t('access.hint')} />
        <View className="gap-3.5 px-5 pb-3">
          {access === 'denied' ? (
            <AccessMessage />
          ) : (
            PRIVACY_STATEMENTS.map(({ key, icon }) => (
              <View key={key} className="flex-row items-center gap-3">
                <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-subtle">
                  <Icon icon={icon} size={20} color="accent-strong" />
                </View>
                <Text weight="medium" className="flex-1">
                  {t(`access.${key}`)}
                </Text>
              </View>
            ))
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        {access === 'denied' ? (
          <Button
            label={t('access.continueWithout')}
            variant="outlined"
            onPress={onComplete}
          />
        ) : (
          <Button
            label={t('continue')}
            onPress={access === 'undetermined' ? requestAccess : onComplete}
          />
        )}
      </ScreenFooter>
    </>
  );
}
