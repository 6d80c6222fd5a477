import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  /** The centred, padded column that holds a screen's content. Lists apply it to each row. */
  contentColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
});
