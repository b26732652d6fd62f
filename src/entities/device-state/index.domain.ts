export {
  createDeviceStateStore,
  type DeviceState,
} from './model/device-state-store';
