import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN, SHADOWS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { getZoom, type Camera, type ViewSize } from '@/shared/lib/geo';
import { IconButton, Text } from '@/shared/ui';

import type { Rectangle } from '../model/clip-ring';
import { MAX_SCALE_WIDTH, measureScale } from '../model/scale';

const BOTTOM_MARGIN = 12;
const BUTTON_SIZE = 44;
const SCALE_HEIGHT = 20;
/** Below this zoom the scale differs too much across the view to state one. */
const MIN_SCALE_ZOOM = 4;

/** The parts of the view under the `top` and `bottom` insets, the scale bar and the zoom buttons. */
export function listCoveredBoxes(
  { width, height }: ViewSize,
  top: number,
  bottom: number
): Rectangle[] {
  const maxY = height - bottom - BOTTOM_MARGIN;
  return [
    { minX: 0, minY: -Infinity, maxX: width, maxY: top },
    { minX: 0, minY: height - bottom, maxX: width, maxY: Infinity },
    {
      minX: 0,
      minY: maxY - SCALE_HEIGHT,
      maxX: SCREEN_MARGIN + MAX_SCALE_WIDTH,
      maxY,
    },
    {
      minX: width - SCREEN_MARGIN - BUTTON_SIZE,
      minY: maxY - 2 * BUTTON_SIZE,
      maxX: width,
      maxY,
    },
  ];
}

interface MapControlsProps {
  idleCamera: Camera;
  bottomInset: number;
  onZoom(scale: number): void;
}

export function MapControls({
  idleCamera,
  bottomInset,
  onZoom,
}: MapControlsProps) {
  const { t } = useTranslation('map');
  const { formatDistance, usesMetricUnits } = useLocale();
  const { meters, width } = measureScale(idleCamera, usesMetricUnits);
  const bottom = bottomInset + BOTTOM_MARGIN;
  return (
    <>
      {getZoom(idleCamera) >= MIN_SCALE_ZOOM && (
        <View
          aria-hidden
          testID="map-scale"
          className="pointer-events-none absolute left-4"
          style={{ bottom }}
        >
          <Text
            size="extra-small"
            weight="medium"
            color="foreground-secondary"
            allowFontScaling={false}
          >
            {formatDistance(meters)}
          </Text>
          <View
            className="h-1.5 border-[1.5px] border-t-0 border-foreground-tertiary"
            style={{ width }}
          />
        </View>
      )}
      <View
        className="absolute right-4 rounded-full bg-surface"
        style={{ bottom, boxShadow: SHADOWS.floating }}
      >
        <IconButton
          icon={Plus}
          label={t('zoomIn')}
          variant="plain"
          onPress={() => onZoom(2)}
        />
        <View className="mx-2.5 h-px bg-separator" />
        <IconButton
          icon={Minus}
          label={t('zoomOut')}
          variant="plain"
          onPress={() => onZoom(0.5)}
        />
      </View>
    </>
  );
}
