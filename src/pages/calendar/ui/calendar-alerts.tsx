import { ScrollView } from 'react-native';

import { LibraryAlerts, ScanProgressBar } from '@/features/scan-library';

/** The area above the months. Each child renders nothing while it does not apply. */
export function CalendarAlerts() {
  return (
    <ScrollView
      className="max-h-[45%] shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      alwaysBounceVertical={false}
    >
      <ScanProgressBar className="pt-2" />
      <LibraryAlerts />
    </ScrollView>
  );
}
