import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceLabels } from '@/entities/region';
import { useLocale } from '@/shared/i18n';
import { Icon, Text, Touchable } from '@/shared/ui';

import { fitBandLabel } from '../model/band-label';
import type { BandSegment } from '../model/band-layout';
import { useCalendar } from '../model/calendar-context';
import { getBandFrame } from '../model/month-metrics';
import { useCalendarNavigation } from '../model/use-calendar-navigation';

/** The corner radius where a band continues in another week or month. */
const CONTINUATION_RADIUS = 2;
/** Brings a band that is alone in its week to a 44-point touch target. */
const OUTER_HIT_SLOP = 12.5;
const ONE_DAY_PADDING = 2;
const MULTI_DAY_PADDING = 8;
const PLANE_SIZE = 9;
const STACKED_PLANE_SIZE = 6;
/** The icon, its gap and the dashed border. */
const PLANE_WIDTH = PLANE_SIZE + 3;

interface TripBandProps {
  segment: BandSegment;
  laneCount: number;
}

export function TripBand({ segment, laneCount }: TripBandProps) {
  const { t } = useTranslation('calendar');
  const { metrics } = useCalendar();
  const { formatDateRange } = useLocale();
  const { getAreaColor, getTripName } = usePlaceLabels();
  const { openDay, openTrip } = useCalendarNavigation();

  const { trips, laneIndex, hasStart, hasEnd } = segment;
  const { id, groupingKey, isFlownOver, startDate, endDate } = trips[0];
  const name = getTripName(trips[0]);
  const frame = getBandFrame(segment, metrics);
  const isOneDay = segment.columnCount === 1;
  const padding = isOneDay ? ONE_DAY_PADDING : MULTI_DAY_PADDING;
  const capRadius = frame.height / (isFlownOver ? 3 : 2);
  const startRadius = hasStart ? capRadius : CONTINUATION_RADIUS;
  const endRadius = hasEnd ? capRadius : CONTINUATION_RADIUS;
  const Label = isFlownOver ? FlownOverLabel : GroundLabel;

  return (
    <Touchable
      testID="trip-band"
      aria-label={`${isFlownOver ? t('flownOver', { name }) : name}, ${formatDateRange(startDate, endDate)}`}
      onPress={() => (trips.length > 1 ? openDay(startDate) : openTrip(id))}
      hitSlop={{
        top: laneIndex === 0 ? OUTER_HIT_SLOP : 1,
        bottom: laneIndex === laneCount - 1 ? OUTER_HIT_SLOP : 1,
      }}
      className={`absolute justify-center ${isOneDay ? 'items-center' : 'items-start'} ${isFlownOver ? 'border border-dashed border-foreground-tertiary bg-surface' : ''}`}
      style={{
        ...frame,
        paddingLeft: isOneDay ? 0 : padding,
        borderTopLeftRadius: startRadius,
        borderBottomLeftRadius: startRadius,
        borderTopRightRadius: endRadius,
        borderBottomRightRadius: endRadius,
        ...(!isFlownOver && { backgroundColor: getAreaColor(groupingKey) }),
      }}
    >
      <Label
        name={name}
        width={frame.width - 2 * padding}
        fontScale={metrics.fontScale}
      />
    </Touchable>
  );
}

interface BandLabelProps {
  name: string;
  width: number;
  fontScale: number;
}

function GroundLabel({ name, width, fontScale }: BandLabelProps) {
  return (
    <LabelLines {...fitBandLabel(name, width, fontScale)} color="surface" />
  );
}

/** The icon goes beside the name, else above it. A name that needs the whole band replaces the icon. */
function FlownOverLabel({ name, width, fontScale }: BandLabelProps) {
  const color = 'foreground-secondary';
  const inlineLabel = fitBandLabel(name, width - PLANE_WIDTH, fontScale);
  const isInline = !inlineLabel.isTruncated;
  const { lines } = isInline
    ? inlineLabel
    : fitBandLabel(name, width, fontScale);
  return (
    <View
      className={`max-w-full items-center ${isInline ? 'flex-row gap-px' : ''}`}
    >
      {(isInline || lines.length === 1) && (
        <Icon
          icon={Plane}
          size={isInline ? PLANE_SIZE : STACKED_PLANE_SIZE}
          color={color}
          fill={color}
        />
      )}
      <View className="max-w-full">
        <LabelLines
          lines={lines}
          fontSize={inlineLabel.fontSize}
          color={color}
        />
      </View>
    </View>
  );
}

interface LabelLinesProps {
  lines: readonly string[];
  fontSize: number;
  color: 'surface' | 'foreground-secondary';
}

function LabelLines({ lines, fontSize, color }: LabelLinesProps) {
  const lineHeight = fontSize * (lines.length > 1 ? 1.08 : 1.25);
  return lines.map((line, index) => (
    <Text
      key={index}
      weight="semibold"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize, lineHeight }}
    >
      {line}
    </Text>
  ));
}
