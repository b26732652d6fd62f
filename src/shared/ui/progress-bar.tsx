import { View } from 'react-native';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  accessibilityLabel,
}: {
  fraction: number;
  accessibilityLabel: string;
}) {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 self-stretch overflow-hidden rounded-full bg-separator"
    >
      <View
        className="h-1 rounded-full bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
