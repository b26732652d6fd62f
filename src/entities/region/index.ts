export { getAreaFrame } from './model/area-frame';
export * from './index.domain';
export * from './ui/region-index-context';
export { AreaPicker } from './ui/area-picker';
export * from './ui/use-place-labels';
