import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen, StatusMessage } from '@/shared/ui';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <StatusMessage
          icon={TriangleAlert}
          title={t('recovery.title')}
          description={t('recovery.description')}
          action={{ label: t('retry'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </Screen>
  );
}
