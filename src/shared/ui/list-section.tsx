import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A bordered card with a divider between its children. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          size="footnote"
          weight="bold"
          color="foreground-tertiary"
          className="px-1"
        >
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-container border border-separator bg-surface">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View className="ml-4 h-px bg-separator" />}
              {child}
            </Fragment>
          ))}
      </View>
      {footer !== undefined && (
        <Text size="small" color="foreground-tertiary" className="px-1">
          {footer}
        </Text>
      )}
    </View>
  );
}
