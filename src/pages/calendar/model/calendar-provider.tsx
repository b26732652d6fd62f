import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useNoteStore } from '@/entities/note';
import { usePreferenceStore } from '@/entities/preference';
import { useTrips } from '@/entities/trip';
import { useAdapters } from '@/shared/dependencies';

import { groupTripsByMonth } from './band-layout';
import { CalendarContext, TripsByMonthContext } from './calendar-context';
import { createCrossfadeTimer } from './crossfade-timer';
import { computeMonthMetrics } from './month-metrics';
import { useToday } from './use-today';
import type { YearMonth } from './year-month';

function useNoteDates() {
  const dayNotes = useNoteStore((state) => state.dayNotes);
  const photoNotes = useNoteStore((state) => state.photoNotes);
  return useMemo(() => {
    const dates = new Set(dayNotes.keys());
    photoNotes.forEach((note) => dates.add(note.localDate));
    return dates;
  }, [dayNotes, photoNotes]);
}

function useMonthMetrics(hasTrips: boolean) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const showsPhotos = usePreferenceStore(
    (state) => state.preferences.photosSwitch
  );
  // The empty state takes the banner's place, also while photos are hidden.
  const showsBanner = showsPhotos || !hasTrips;
  return useMemo(
    () =>
      computeMonthMetrics({ windowWidth, fontScale, showsPhotos, showsBanner }),
    [windowWidth, fontScale, showsPhotos, showsBanner]
  );
}

interface CalendarProviderProps {
  openPicker(month: YearMonth): void;
  children: ReactNode;
}

export function CalendarProvider({
  openPicker,
  children,
}: CalendarProviderProps) {
  const { clock } = useAdapters();
  const trips = useTrips();
  const tripsByMonth = useMemo(() => groupTripsByMonth(trips), [trips]);
  const crossfadeTimer = useMemo(() => createCrossfadeTimer(clock), [clock]);
  const metrics = useMonthMetrics(trips.length > 0);
  const noteDates = useNoteDates();
  const today = useToday();
  const calendarData = useMemo(
    () => ({ crossfadeTimer, metrics, noteDates, openPicker, today }),
    [crossfadeTimer, metrics, noteDates, openPicker, today]
  );
  return (
    <CalendarContext value={calendarData}>
      <TripsByMonthContext value={tripsByMonth}>{children}</TripsByMonthContext>
    </CalendarContext>
  );
}
