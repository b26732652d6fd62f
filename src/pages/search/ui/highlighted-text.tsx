import { StyleSheet, Text } from 'react-native';

import { COLORS } from '@/shared/config';

import { splitAtMatch } from '../model/text-match';

const styles = StyleSheet.create({
  match: {
    backgroundColor: COLORS['accent-subtle'],
    color: COLORS.foreground,
    fontWeight: '700',
  },
});

/** Inline content: it takes the font of the enclosing text. */
export function HighlightedText({
  text,
  queryKey,
}: {
  text: string;
  queryKey: string;
}) {
  const parts = splitAtMatch(text, queryKey);
  if (!parts) return text;
  return (
    <>
      {parts.before}
      <Text testID="search-match" style={styles.match}>
        {parts.match}
      </Text>
      {parts.after}
    </>
  );
}
