import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAdapters } from '../hooks/appContext';
import type { ToastAction } from '../hooks/toasts';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { layoutStyles } from '../styles/layoutStyles';
import { CARD_PADDING, CARD_RADIUS, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { AppText } from './AppText';
import { FLOATING_BUTTON_CLEARANCE } from './buttons/FloatingAddButton';
import { Touchable } from './buttons/Touchable';
import { Icon } from './Icon';

/** Clears the tab bar and a screen's bottom button. */
const BOTTOM_CLEARANCE = 76;
const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1, props: { action }, hide }: ToastCardProps) {
  const styles = useStyles();

  function handleActionPress() {
    hide();
    action?.onPress();
  }

  return (
    <View style={[layoutStyles.contentColumn, action ? styles.interactive : styles.passive]}>
      <View style={styles.card}>
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
        <AppText color="background" style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <AppText variant="cardTitle" color="primaryContainer">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still reach it.
const renderToast = (params: ToastCardProps) => params.isVisible && <ToastCard {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost() {
  const { WindowOverlay } = useAdapters().views;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <WindowOverlay>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
        animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      />
    </WindowOverlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // It also clears the floating button, so that a tap meant for that never lands on Undo.
  interactive: {
    pointerEvents: 'box-none',
    marginBottom: TAB_BAR_HEIGHT + FLOATING_BUTTON_CLEARANCE - BOTTOM_CLEARANCE,
  },
  passive: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  message: { flex: 1, paddingVertical: CARD_PADDING },
  action: { justifyContent: 'center', minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
}));
