import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const CLOSE_DISTANCE = 80;

/** Moves a sheet with a downward drag, and closes it when the drag is long enough. */
export function useDragToClose(onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => translateY.setValue(0),
        onPanResponderRelease: (_event, { dy }) => {
          // onClose can be refused, as it is during a restore, so the sheet always returns.
          translateY.setValue(0);
          if (dy > CLOSE_DISTANCE) {
            onClose();
          }
        },
      }),
    [onClose, translateY],
  );

  return { translateY, panHandlers };
}
