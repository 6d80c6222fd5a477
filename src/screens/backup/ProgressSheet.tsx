import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP } from '../../styles/metrics';
import { useBlockedRemoval } from './useBlockedRemoval';

interface ProgressSheetProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The sheet cannot be closed while this is shown. */
export function ProgressSheet({ title, fraction }: ProgressSheetProps) {
  useBlockedRemoval(true);
  useAnnouncement(title);

  return (
    <RouteSheet title={title}>
      <View style={styles.progress}>
        <ProgressBar label={title} fraction={fraction} />
        <View style={styles.caption}>
          <AppText variant="secondary" style={layoutStyles.fill}>
            Keep Nameplate open until this finishes.
          </AppText>
          <AppText variant="label" aria-hidden>
            {Math.round(fraction * 100)}%
          </AppText>
        </View>
      </View>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: GAP, paddingTop: GAP, paddingBottom: 24 },
  caption: { flexDirection: 'row', gap: GAP },
});
