import { QueryClientProvider } from '@tanstack/react-query';
import { cloneElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DeviceStateStoreContext } from '@/entities/device-state';
import { NoteStoreContext } from '@/entities/note';
import { PhotoRepositoryContext } from '@/entities/photo';
import { PreferenceStoreContext } from '@/entities/preference';
import { RegionIndexContext } from '@/entities/region';
import { SkipPlaceStoreContext } from '@/entities/skip-place';
import { TripRepositoryContext, TripStoreContext } from '@/entities/trip';
import { NoteDraftStoreContext } from '@/features/edit-note';
import { ScanStoreContext } from '@/features/scan-library';
import { SyncStatusStoreContext } from '@/features/sync-records';
import { RecordTransferContext } from '@/features/transfer-records';
import { AdaptersContext } from '@/shared/dependencies';
import { LocaleProvider } from '@/shared/i18n';
import { ThemeColorContext } from '@/shared/ui';

import type { Services } from '../lifecycle';
import { ColorOverrideProvider } from './color-override-provider';

function createProvider<Value>(
  Context: React.Context<Value>,
  value: NoInfer<Value>
) {
  return <Context value={value} />;
}

export function ServiceProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const { language, themeColor } = useStore(
    services.preferenceStore,
    (state) => state.preferences
  );
  return [
    createProvider(AdaptersContext, services.adapters),
    createProvider(DeviceStateStoreContext, services.deviceStateStore),
    createProvider(NoteDraftStoreContext, services.noteDraftStore),
    createProvider(NoteStoreContext, services.noteStore),
    createProvider(PhotoRepositoryContext, services.photoRepository),
    createProvider(PreferenceStoreContext, services.preferenceStore),
    createProvider(RecordTransferContext, services.recordTransfer),
    createProvider(RegionIndexContext, services.regionIndex),
    createProvider(ScanStoreContext, services.scanStore),
    createProvider(SkipPlaceStoreContext, services.skipPlaceStore),
    createProvider(SyncStatusStoreContext, services.syncEngine.statusStore),
    createProvider(ThemeColorContext, themeColor),
    createProvider(TripRepositoryContext, services.tripRepository),
    createProvider(TripStoreContext, services.tripStore),
  ].reduceRight(
    (content, provider) => cloneElement(provider, undefined, content),
    <QueryClientProvider client={services.queryClient}>
      <LocaleProvider languageSetting={language}>
        <ColorOverrideProvider>{children}</ColorOverrideProvider>
      </LocaleProvider>
    </QueryClientProvider>
  );
}
