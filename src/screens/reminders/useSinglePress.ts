import { useCallback, useEffect, useRef } from 'react';
import { useAdapters } from '../../hooks/appContext';

const DOUBLE_PRESS_INTERVAL_MS = 500;

/**
 * Ignores the second press of a double press. A list shares one handler among its rows, because the
 * first press moves its row and the second can land on the row that replaces it. The handler
 * keeps its identity, so it does not make the rows render again.
 */
export function useSinglePress<Argument>(onPress: (argument: Argument) => void) {
  const { clock } = useAdapters();
  const lastPressTimestampRef = useRef(-Infinity);
  const onPressRef = useRef(onPress);

  useEffect(() => {
    onPressRef.current = onPress;
  });

  return useCallback(
    (argument: Argument) => {
      const timestamp = clock.getTimestamp();
      if (Math.abs(timestamp - lastPressTimestampRef.current) >= DOUBLE_PRESS_INTERVAL_MS) {
        lastPressTimestampRef.current = timestamp;
        onPressRef.current(argument);
      }
    },
    [clock],
  );
}
