import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { formatFileSize, pluralizeNoun } from '../../domain/textFormat';
import { CARD_RADIUS, GAP } from '../../styles/metrics';

function CountTile({ value, label }: { value: string; label: string }) {
  const styles = useStyles();

  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
      <AppText variant="sheetTitle">{value}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

export function BackupCounts({ manifest }: { manifest: BackupManifest }) {
  const { applianceCount, attachmentCount, totalBytes } = manifest;
  const styles = useStyles();

  return (
    <View style={styles.tiles}>
      <CountTile
        value={applianceCount.toLocaleString()}
        label={pluralizeNoun(applianceCount, 'appliance')}
      />
      <CountTile
        value={attachmentCount.toLocaleString()}
        label={pluralizeNoun(attachmentCount, 'file')}
      />
      {totalBytes > 0 && <CountTile value={formatFileSize(totalBytes)} label="in all" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: GAP,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.inputBackground,
  },
}));
