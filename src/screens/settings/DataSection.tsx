import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CreateBackupRow } from '../backup/CreateBackupRow';
import { ExportCsvRow } from '../export/ExportCsvRow';

export function DataSection() {
  const navigation = useNavigation();

  return (
    <>
      <Section title="Your data">
        <CardGroup>
          <CreateBackupRow />
          <ListRow
            title="Restore"
            icon="refresh-outline"
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </CardGroup>
        <AppText variant="secondary" style={styles.footnote}>
          Your records aren’t in iCloud or Google backups. If this phone is lost, a backup you saved
          elsewhere is your only copy.
        </AppText>
      </Section>
      <CardGroup>
        <ListRow
          title="Home inventory PDF"
          icon="document-text-outline"
          onPress={() => navigation.navigate('InventoryPdf')}
        />
        <ExportCsvRow />
        <ListRow
          title="Import CSV"
          icon="download-outline"
          onPress={() => navigation.navigate('ImportCsv')}
        />
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
});
