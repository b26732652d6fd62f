import { View } from 'react-native';
import type { MapMarkerProps } from 'react-native-maps';

import type { NativeMaps } from './types';

/** VoiceOver reads an annotation's `title`. The empty callout keeps the title off the screen. */
export function LabeledMarker({
  maps,
  children,
  ...props
}: MapMarkerProps & { maps: NativeMaps }) {
  return (
    <maps.Marker title={props.accessibilityLabel} {...props}>
      {/* The annotation takes its size from its first subview. */}
      <View collapsable={false}>{children}</View>
      <maps.Callout tooltip />
    </maps.Marker>
  );
}
