import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { IconDisc } from '../../components/IconDisc';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GAP } from '../../styles/metrics';

interface CompletionSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  onDone(): void;
}

export function CompletionSheet({ title, message, onDone, children }: CompletionSheetProps) {
  useAnnouncement(title);

  return (
    <RouteSheet>
      <View style={styles.summary}>
        <IconDisc name="checkmark" tone="success" size={64} />
        <AppText variant="sheetTitle" role="heading" style={[styles.text, styles.title]}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
      <ActionButton label="Done" onPress={onDone} />
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 4, paddingBottom: 4 },
  title: { marginTop: GAP },
  text: { textAlign: 'center' },
});
