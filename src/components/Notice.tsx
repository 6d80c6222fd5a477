import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { layoutStyles } from '../styles/layoutStyles';
import { CARD_RADIUS, GAP, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { TONES, type Tone } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message. One with the `error` tone is announced when it appears. */
export function Notice({ message, tone, icon = TONE_ICONS[tone], action }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={layoutStyles.fill}>
        <AppText color={foreground} style={styles.text}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText
              variant="emphasis"
              color={foreground}
              style={[styles.text, styles.actionLabel]}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: GAP, borderRadius: CARD_RADIUS },
  text: { fontSize: 14, lineHeight: 20 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: GAP,
    marginTop: -8,
    marginBottom: -GAP,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
