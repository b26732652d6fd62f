/** The simulated system's state lives in localStorage, apart from the app's own storage. */
export function readLocalState<State>(key: string): Partial<State> {
  return JSON.parse(localStorage.getItem(key) ?? '{}');
}

export function mergeLocalState<State>(
  key: string,
  fields: Partial<State>
): void {
  localStorage.setItem(
    key,
    JSON.stringify({ ...readLocalState(key), ...fields })
  );
}

/** Runs `task` unless it has completed for this `version` last. */
export async function runOncePerVersion(
  key: string,
  version: string,
  task: () => Promise<void>
): Promise<void> {
  if (localStorage.getItem(key) === version) return;
  await task();
  localStorage.setItem(key, version);
}
