import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useNoteStore, type Note } from '@/entities/note';
import { useRegionIndex } from '@/entities/region';
import { useAdapters } from '@/shared/dependencies';
import { runInSlices } from '@/shared/lib/task';

import { countPhotosByCity } from '../api/place-queries';
import { createNoteEntries, type NoteEntry } from './note-search';
import { createPlaceEntries, type PlaceEntry } from './place-search';

/** Undefined until built. Rebuilt only while the screen is focused. */
export function usePlaceEntries(): PlaceEntry[] | undefined {
  const { database } = useAdapters();
  const regionIndex = useRegionIndex();
  const { data, isError } = useQuery({
    queryKey: ['searchPlaces'],
    queryFn: async () =>
      runInSlices(
        createPlaceEntries(await countPhotosByCity(database), regionIndex)
      ),
    enabled: useIsFocused(),
    structuralSharing: false,
  });
  // Notes stay searchable while the photo cache is unreadable.
  return isError ? [] : data;
}

/** Undefined until built. Rebuilt only while the screen is focused. */
export function useNoteEntries() {
  const dayNotes = useNoteStore((state) => state.dayNotes);
  const photoNotes = useNoteStore((state) => state.photoNotes);
  const unmatchedPhotoNotes = useNoteStore(
    (state) => state.unmatchedPhotoNotes
  );
  const isFocused = useIsFocused();
  const [entries, setEntries] = useState<{
    dayEntries: NoteEntry[];
    photoEntries: NoteEntry[];
  }>();

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    const omitAssetId = (note: Note) => [null, note] as const;
    function* createEntries() {
      return {
        dayEntries: yield* createNoteEntries(
          [...dayNotes.values()].map(omitAssetId)
        ),
        photoEntries: yield* createNoteEntries([
          ...photoNotes,
          ...unmatchedPhotoNotes.map(omitAssetId),
        ]),
      };
    }
    void runInSlices(createEntries()).then(
      (result) => isCurrent && setEntries(result)
    );
    return () => {
      isCurrent = false;
    };
  }, [dayNotes, photoNotes, unmatchedPhotoNotes, isFocused]);

  return entries;
}
