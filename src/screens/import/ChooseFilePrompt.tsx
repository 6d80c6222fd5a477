import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card, CardGroup } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export interface FileChooser {
  isPicking: boolean;
  failureMessage: string | undefined;
  pickFile(): void;
}

function ImportIntroduction() {
  return (
    <ScrollContent>
      <Card style={styles.introduction}>
        <IconDisc name="download-outline" size={64} />
        <AppText variant="sheetTitle" role="heading" style={styles.centeredText}>
          Bring your list with you
        </AppText>
        <AppText color="textSecondary" style={styles.centeredText}>
          You’ll see every appliance before it’s saved. Nothing you already have is changed.
        </AppText>
      </Card>
      <Section title="Works with">
        <CardGroup>
          <ListRow
            icon="grid-outline"
            title="Your own spreadsheet"
            subtitle="Saved as CSV UTF-8, with headings like Name, Brand and Serial"
          />
          <ListRow
            icon="cube-outline"
            title="Homebox or Warracker"
            subtitle="Their CSV export, as it is"
          />
          <ListRow icon="share-outline" title="Nameplate" subtitle="A file from Export CSV" />
        </CardGroup>
      </Section>
    </ScrollContent>
  );
}

export function ChooseFilePrompt({ fileChooser }: { fileChooser: FileChooser }) {
  const { isPicking, failureMessage, pickFile } = fileChooser;
  useAnnouncement(failureMessage);

  return (
    <>
      {failureMessage === undefined ? (
        <ImportIntroduction />
      ) : (
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title="Couldn’t read this file"
          message={failureMessage}
        />
      )}
      <BottomActionBar>
        <ActionButton
          label={failureMessage === undefined ? 'Choose a file' : 'Choose another file'}
          icon="folder-open-outline"
          isBusy={isPicking}
          onPress={pickFile}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, marginTop: 4, paddingVertical: 24 },
  centeredText: { textAlign: 'center' },
});
