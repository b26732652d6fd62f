import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/shared/config';
import type { StackScreenProps } from '@/shared/navigation';
import { ListRow, ListSection, Screen, ScreenHeader, Text } from '@/shared/ui';

import { CREDITS } from '../model/credits';

export function CreditsPage({ navigation }: StackScreenProps<'Credits'>) {
  const { t } = useTranslation('settings');
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={t('about.credits')} onBack={navigation.goBack} />
      <ScrollView tabIndex={0}>
        <View
          className="gap-6 px-4"
          style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
          <Text color="foreground-secondary" className="px-1">
            {t('about.creditsIntro')}
          </Text>
          {CREDITS.map(({ topic, sources }) => (
            <ListSection key={topic} title={t(`credits.${topic}`)}>
              {sources.map(({ name, license }) => (
                <ListRow key={name} label={name} description={license} />
              ))}
            </ListSection>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
