import { createStoreContext } from '@/shared/lib/context';

import type { DeviceStateStoreState } from './device-state-store';

export const [DeviceStateStoreContext, useDeviceStateStore] =
  createStoreContext<DeviceStateStoreState>('DeviceStateStoreContext');
