import { useDeviceStateStore } from '@/entities/device-state';
import { useAdapters } from '@/shared/dependencies';
import { useSaveErrorHandler } from '@/shared/ui';

import { addSearch, removeSearch } from './search-history';

export function useSearchHistory() {
  const { clock } = useAdapters();
  const history = useDeviceStateStore(
    (state) => state.deviceState.searchHistory
  );
  const updateDeviceState = useDeviceStateStore(
    (state) => state.updateDeviceState
  );
  const handleSaveError = useSaveErrorHandler();
  const storeHistory = (searchHistory: typeof history) =>
    updateDeviceState({ searchHistory }).catch(handleSaveError);

  return {
    queries: history.map((entry) => entry.query),
    saveQuery: (query: string) =>
      storeHistory(addSearch(history, query, clock.getNowMs())),
    removeQuery: (query: string) => storeHistory(removeSearch(history, query)),
  };
}
