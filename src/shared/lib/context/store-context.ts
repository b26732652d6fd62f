import { useStore, type StoreApi } from 'zustand';

import { createRequiredContext } from './required-context';

/** Returns a context for a zustand store and a hook that selects from the provided store. */
export function createStoreContext<State>(contextName: string) {
  const [context, useStoreApi] =
    createRequiredContext<StoreApi<State>>(contextName);

  function useSelectedState<Selected>(
    selector: (state: State) => Selected
  ): Selected {
    return useStore(useStoreApi(), selector);
  }

  return [context, useSelectedState] as const;
}
