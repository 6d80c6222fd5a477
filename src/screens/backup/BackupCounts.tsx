import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { formatFileSize, pluralizeNoun } from '../../domain/textFormat';
import { CARD_RADIUS, GAP } from '../../styles/metrics';

export function BackupCounts({ manifest }: { manifest: BackupManifest }) {
  const { applianceCount, attachmentCount, totalBytes } = manifest;
  const styles = useStyles();
  const hasFiles = totalBytes > 0;
  const tiles = [
    { value: applianceCount.toLocaleString(), label: pluralizeNoun(applianceCount, 'appliance') },
    { value: attachmentCount.toLocaleString(), label: pluralizeNoun(attachmentCount, 'file') },
    ...(hasFiles ? [{ value: formatFileSize(totalBytes), label: 'in all' }] : []),
  ];

  return (
    <View style={styles.tiles}>
      {tiles.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.tile, !hasFiles && styles.halfWidthTile]}
        >
          <AppText variant="sheetTitle">{value}</AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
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
  halfWidthTile: { minWidth: '45%' },
}));
