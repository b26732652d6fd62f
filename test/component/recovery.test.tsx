import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import { createApp } from '@/app/entrypoint';

import {
  createAssets,
  createFakePhotoLibrary,
  createTestAdapters,
} from '../support';
import { launchServices } from '../support/test-services';

const WAIT_OPTIONS = { timeout: 30_000 };

// The query cache's expiry timers would keep the process alive.
jest.useFakeTimers({ advanceTimers: true });

test('shows the recovery screen after a render error, and the app after Try Again', async () => {
  const assets = createAssets([
    { takenAtMs: Date.now(), lat: 35.01, lon: 135.77 },
  ]);
  const adapters = createTestAdapters({
    photoLibrary: createFakePhotoLibrary({ assets }),
  });
  const { deviceStateStore } = await launchServices(adapters);
  await deviceStateStore
    .getState()
    .updateDeviceState({ isOnboardingComplete: true });
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getImageUri = jest
    .spyOn(adapters.photoLibrary, 'getImageUri')
    .mockImplementation(() => {
      throw new Error('Injected render failure');
    });

  const App = createApp(adapters);
  await renderAsync(<App />);
  await screen.findByText('Something went wrong', {}, WAIT_OPTIONS);

  getImageUri.mockRestore();
  consoleError.mockRestore();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Try Again' }));
  expect(
    await screen.findByRole('tab', { name: 'Calendar' }, WAIT_OPTIONS)
  ).toBeSelected();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
