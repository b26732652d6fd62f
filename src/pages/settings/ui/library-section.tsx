import { useIsFocused } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoQuery } from '@/entities/photo';
import {
  AccessMessage,
  canReadPhotos,
  LibraryAlerts,
  ScanProgressBar,
  useScanStore,
} from '@/features/scan-library';
import { useLocale } from '@/shared/i18n';
import { ListRow, ListSection, Text } from '@/shared/ui';

function RescanRow() {
  const { t } = useTranslation('settings');
  const isScanning = useScanStore((state) => state.progress !== null);
  const hasError = useScanStore((state) => state.error !== null);
  const rescanLibrary = useScanStore((state) => state.rescanLibrary);
  const [hasRescanned, setHasRescanned] = useState(false);
  return (
    <View>
      <ListRow
        icon={ScanSearch}
        label={t('library.rescan')}
        description={
          hasRescanned && !isScanning && !hasError
            ? t('library.rescanned')
            : undefined
        }
        trailing={null}
        isDisabled={isScanning}
        onPress={() => rescanLibrary().then(() => setHasRescanned(true))}
      />
      <ScanProgressBar className="px-4 pb-4" />
    </View>
  );
}

export function LibrarySection() {
  const { t } = useTranslation('settings');
  const { formatNumber } = useLocale();
  const hasAccess = useScanStore((state) => canReadPhotos(state.access));
  const { data } = usePhotoQuery(
    ['libraryCounts'],
    async (repository) => ({
      photoCount: await repository.countPhotos(),
      exclusions: await repository.countExclusions(),
    }),
    { enabled: useIsFocused() }
  );
  if (!hasAccess) return <AccessMessage />;

  return (
    <>
      <ListSection title={t('library.title')} footer={t('library.footer')}>
        <ListRow
          icon={Images}
          label={t('library.shown')}
          value={data && formatNumber(data.photoCount)}
        />
        <View>
          <ListRow
            icon={EyeOff}
            label={t('library.notShown')}
            value={data && formatNumber(sumBy(data.exclusions, 'assetCount'))}
          />
          {data?.exclusions.map(({ reason, assetCount }) => (
            <View
              key={reason}
              accessible
              className="-mt-2 flex-row justify-between gap-3 pb-3.5 pl-[50px] pr-4"
            >
              <Text
                size="footnote"
                color="foreground-tertiary"
                className="shrink"
              >
                {t(`library.reasons.${reason}`)}
              </Text>
              <Text size="footnote" color="foreground-tertiary">
                {formatNumber(assetCount)}
              </Text>
            </View>
          ))}
        </View>
        <RescanRow />
      </ListSection>
      <LibraryAlerts />
    </>
  );
}
