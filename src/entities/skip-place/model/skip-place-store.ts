import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from '@/shared/lib/record-store';

import {
  createOriginArea,
  isDuplicateSuggestion,
  isSamePlace,
} from './duplicate-places';
import { storedPlaceSchema, type StoredPlace } from './skip-place-schema';
import type { SkipPlace, SkipPlaceFields } from './types';

export const SKIP_PLACE_COLLECTION = 'skipPlace';

/** Each action rejects, with the state unchanged, when storage fails or `fields` is invalid. */
export interface SkipPlaceState {
  /** In order of creation. */
  skipPlaces: readonly SkipPlace[];
  addSkipPlace(fields: SkipPlaceFields): Promise<void>;
  /** Adds a preselected suggestion, unless another phone has added, edited or deleted that place. */
  addSuggestedSkipPlace(
    fields: SkipPlaceFields,
    suggestionKey: string
  ): Promise<void>;
  updateSkipPlace(id: string, fields: SkipPlaceFields): Promise<void>;
  deleteSkipPlace(id: string): Promise<void>;
  /** Undoes `deleteSkipPlace`. */
  restoreSkipPlace(place: SkipPlace): Promise<void>;
}

export type SkipPlaceStore = StoreApi<SkipPlaceState>;

/** Call before `recordStore.load`. */
export function createSkipPlaceStore(recordStore: RecordStore): SkipPlaceStore {
  const { records, runTransaction, subscribeToChanges } =
    recordStore.openCollection({
      name: SKIP_PLACE_COLLECTION,
      getSchema: () => storedPlaceSchema,
      isDeleted: ({ fields }) => fields === null,
    });

  function listSkipPlaces(): SkipPlace[] {
    const allRecords = [...records.values()];
    return sortBy(
      [...records],
      ([, record]) => record.value.origin.createdAtMs,
      ([id]) => id
    ).flatMap(([id, record]) =>
      record.value.fields && !isDuplicateSuggestion(record, allRecords)
        ? [{ ...record.value.fields, id }]
        : []
    );
  }

  function createStoredPlace(
    id: string,
    fields: SkipPlaceFields,
    suggestionKey: string | null
  ): StoredPlace {
    const origin = records.get(id)?.value.origin ?? {
      deviceId: recordStore.getDeviceId(),
      // Later than every known place, also when the clock is behind.
      createdAtMs: [...records.values()].reduce(
        (timeMs, { value }) => Math.max(timeMs, value.origin.createdAtMs + 1),
        recordStore.clock.getNowMs()
      ),
      suggestionKey,
      area: createOriginArea(fields),
    };
    return { fields, origin };
  }

  function updateSkipPlace(id: string, fields: SkipPlaceFields) {
    return runTransaction(({ setValue }) =>
      setValue(id, createStoredPlace(id, fields, null))
    );
  }

  function addSuggestedSkipPlace(
    fields: SkipPlaceFields,
    suggestionKey: string
  ) {
    return runTransaction(({ setValue }) => {
      // The ID is random because `suggestionKey` reveals a location and iCloud does not encrypt IDs.
      const [id, ownRecord] = [...records].find(
        ([, { deviceId, value }]) =>
          deviceId === recordStore.getDeviceId() &&
          value.origin.suggestionKey === suggestionKey
      ) ?? [recordStore.createUuid()];
      const place = createStoredPlace(id, fields, suggestionKey);
      const wasDeletedLocally = ownRecord?.value.fields === null;
      if (wasDeletedLocally) setValue(id, place);
      else if (
        ![...records.values()].some(({ value }) => isSamePlace(place, value))
      ) {
        setValue(id, place, { isSuggested: true });
      }
    });
  }

  const store = createStore<SkipPlaceState>(() => ({
    skipPlaces: [],
    addSkipPlace: (fields) => updateSkipPlace(recordStore.createUuid(), fields),
    addSuggestedSkipPlace,
    updateSkipPlace,
    deleteSkipPlace: (id) =>
      runTransaction(({ setValue }) => {
        const place = records.get(id)?.value;
        if (place) setValue(id, { ...place, fields: null });
      }),
    restoreSkipPlace: ({ id, ...fields }) => updateSkipPlace(id, fields),
  }));
  subscribeToChanges(() => store.setState({ skipPlaces: listSkipPlaces() }));
  return store;
}
