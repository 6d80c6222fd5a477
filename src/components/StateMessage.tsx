import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../hooks/windowSpace';
import { layoutStyles } from '../styles/layoutStyles';
import { GAP } from '../styles/metrics';
import type { Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface StateMessageProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the disc that `icon` draws. */
  illustration?: ReactNode;
}

/** Fills a screen that is empty or has failed. Its children are the actions. */
export function StateMessage({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StateMessageProps) {
  // At a compact height the picture would push the actions out of view.
  const hasPicture = !useIsCompactHeight();

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={[layoutStyles.contentColumn, styles.column]}>
        {hasPicture && (
          <View style={styles.picture}>
            {illustration ?? (icon && <IconDisc name={icon} tone={tone} size={72} />)}
          </View>
        )}
        <AppText variant="sheetTitle" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  column: { maxWidth: 400, paddingHorizontal: 32, gap: 6 },
  picture: { alignItems: 'center', marginBottom: GAP },
  text: { textAlign: 'center' },
  actions: { marginTop: 16, gap: 4 },
});
