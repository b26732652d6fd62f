export { getAreaFrame } from './model/area-frame';
export * from './index.domain';
export * from './ui/region-index-context';
export { usePlaceLabels } from './ui/use-place-labels';
