import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon, type IconName } from '../../components/Icon';
import { CARD_PADDING, PILL_RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';

const MIN_CONTENT_WIDTH = 180;

export interface RowAction {
  label: string;
  /** Completes the accessible name, since every row of a list has the same label. */
  subject: string;
  icon: IconName;
  onPress(): void;
}

/** Puts a pill button after a row's content, or below it when the text is large. */
export function RowWithAction({ action, children }: PropsWithChildren<{ action?: RowAction }>) {
  const styles = useStyles();
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis }]}>{children}</View>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${action.subject}`}
          onPress={action.onPress}
          style={styles.button}
        >
          <Icon name={action.icon} size={16} color="primary" />
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: 8,
    marginRight: CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
