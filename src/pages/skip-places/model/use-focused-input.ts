import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import type {
  FocusEvent,
  LayoutChangeEvent,
  ScrollView,
  View,
} from 'react-native';

/** Leaves room for an error message below the input. */
const BOTTOM_MARGIN = 44;

/** Keeps the focused input visible when the keyboard shrinks its scroll view. `contentProps` go on the view's only child. */
export function useFocusedInput() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [input, setInput] = useState<FocusEvent['target'] | null>(null);

  function scrollToInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    input?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollViewRef.current?.scrollTo({
        y: clamp(top + height + BOTTOM_MARGIN - layout.height, 0, top),
        animated: false,
      })
    );
  }

  return {
    hasFocus: input !== null,
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToInput },
    contentProps: {
      ref: contentRef,
      onFocus: ({ target }: FocusEvent) => setInput(target),
      onBlur: () => setInput(null),
    },
  };
}
