import { ScrollView } from 'react-native';

import { ReplacedNoteAlerts } from '@/features/edit-note';
import {
  LibraryAlerts,
  ScanProgressBar,
  useIsScanPending,
} from '@/features/scan-library';
import { SuggestionOffer } from '@/features/suggest-skip-places';
import { AccountChangeAlert } from '@/features/sync-records';

/** The area above the months. Each child renders nothing while it does not apply. */
export function CalendarAlerts() {
  const isScanPending = useIsScanPending();
  return (
    <ScrollView
      className="max-h-[45%] shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      alwaysBounceVertical={false}
    >
      <ScanProgressBar className="pt-2" />
      <LibraryAlerts />
      <AccountChangeAlert />
      <ReplacedNoteAlerts />
      {!isScanPending && <SuggestionOffer />}
    </ScrollView>
  );
}
