import type * as ReactNativeMaps from 'react-native-maps';

/** The components of react-native-maps that the adapter uses. */
export type NativeMaps = Pick<
  typeof ReactNativeMaps,
  'default' | 'Callout' | 'Circle' | 'Marker' | 'Polygon'
>;
