import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CONTROL_RADIUS, INPUT_HEIGHT } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useFocusedFieldRef } from './FormScrollView';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  error?: string;
  /** Shown when there is no error. It does not block saving. */
  warning?: string;
  /** Keeps the field scrolled into view. */
  isFocused?: boolean;
}

/** Puts a label above a control, and its error or warning below. */
export function FieldFrame({
  label,
  error,
  warning,
  isFocused = false,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const message = error ?? warning;
  const messageColor = error ? 'error' : 'warning';
  const fieldRef = useFocusedFieldRef(isFocused, message);
  useAnnouncement(message && `${label}: ${message}`);

  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="label" style={styles.label} aria-hidden>
        {label}
      </AppText>
      {children}
      {message ? (
        <View style={styles.messageRow}>
          <Icon name={error ? 'alert-circle' : 'warning'} size={16} color={messageColor} />
          <AppText variant="secondary" color={messageColor} style={styles.message}>
            {message}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  hasError: boolean;
}

/** The filled box of an input. */
export function FieldBox({ isFocused = false, hasError, children }: FieldBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 2 },
  messageRow: { flexDirection: 'row', gap: 4, paddingHorizontal: 2 },
  message: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: INPUT_HEIGHT,
    paddingLeft: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
}));
