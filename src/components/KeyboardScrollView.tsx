import {type RefObject, useEffect, useRef} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

/** Leaves room for the hint below a field. */
const BOTTOM_MARGIN = 36;

interface KeyboardScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/**
 * Scrolls the focused field into view once the keyboard has shrunk this view.
 * iOS does that itself only for single-line fields, and before the view shrinks.
 */
export function KeyboardScrollView({
  ref,
  onScroll,
  ...props
}: KeyboardScrollViewProps) {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const scrollOffset = useRef(0);

  useEffect(() => {
    function revealFocusedInput() {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const hiddenHeight =
        input.getBoundingClientRect().bottom +
        BOTTOM_MARGIN -
        viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) {
        scrollRef.current?.scrollTo({y: scrollOffset.current + hiddenHeight});
      }
    }

    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
