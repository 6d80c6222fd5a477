import { createContext, use, useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { GAP, TOUCH_TARGET_SIZE } from '../../styles/metrics';

/** Leaves room for a row of suggestion chips. */
const CLEARANCE_BELOW_FIELD = TOUCH_TARGET_SIZE + GAP;

/** Scrolls `field` into view, now and whenever the viewport shrinks. `null` stops that. */
type TrackField = (field: View | null) => void;

const TrackFieldContext = createContext<TrackField | null>(null);

/** Returns the ref of a field's root view, which stays in view while `isFocused`. */
export function useFocusedFieldRef(isFocused: boolean, message: string | undefined) {
  const trackField = use(TrackFieldContext);
  const fieldRef = useRef<View>(null);

  // A new `message` changes the field's height.
  useEffect(() => {
    if (isFocused) {
      trackField?.(fieldRef.current);
      return () => trackField?.(null);
    }
  }, [isFocused, message, trackField]);

  return fieldRef;
}

/**
 * Keeps the focused field in view with its label and message. On iOS, React Native does not
 * scroll to the focused input when `KeyboardAvoidingView` shrinks its scroll view.
 */
export function FormScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const trackedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: Infinity });
  const isAnimated = !useReducedMotion();

  const trackField = useCallback<TrackField>(
    field => {
      trackedFieldRef.current = field;
      if (field === null || contentRef.current === null) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + CLEARANCE_BELOW_FIELD - viewport.height;
        const offset = Math.min(top, Math.max(viewport.top, minOffset));
        if (offset !== viewport.top) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: isAnimated });
        }
      });
    },
    [isAnimated],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) {
      trackField(trackedFieldRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewportRef.current.top = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
    >
      <View ref={contentRef} style={contentStyle}>
        <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
      </View>
    </ScrollView>
  );
}
