import {
  createContext,
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { useScrollIntoView } from '../hooks/useScrollIntoView';

/** Tells the nearest `InputScrollView` which input has the focus; null when it loses it. */
export const ReportFocusContext = createContext<((input: View | null) => void) | null>(null);

interface InputScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** Keeps the focused `TextBox` visible when the keyboard shrinks the view, which iOS does not. */
export function InputScrollView({
  ref,
  contentContainerStyle,
  children,
  ...props
}: InputScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();
  const [viewportLength, setViewportLength] = useState(0);
  const [inputSpan, setInputSpan] = useState<{ start: number; length: number } | null>(null);

  const reportOffset = useScrollIntoView({
    start: inputSpan?.start ?? null,
    length: inputSpan?.length ?? 0,
    viewportLength,
    scrollTo: useCallback((y) => scrollRef.current?.scrollTo({ y, animated }), [animated]),
  });
  const reportFocus = useCallback((input: View | null) => {
    if (!input || !contentRef.current) return setInputSpan(null);
    input.measureLayout(contentRef.current, (_x, start, _width, length) =>
      setInputSpan({ start, length }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportLength(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.y)}
      {...props}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <ReportFocusContext value={reportFocus}>{children}</ReportFocusContext>
      </View>
    </ScrollView>
  );
}
