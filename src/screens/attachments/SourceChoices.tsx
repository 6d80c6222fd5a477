import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetRows } from '../../components/sheets/SheetRows';
import { BYTES_PER_MEGABYTE, MAX_ATTACHMENT_BYTES } from '../../constants/limits';
import { PermissionDeniedError } from '../../domain/errors';
import { useAdapters } from '../../hooks/appContext';
import { useAction, type ActionFailure } from '../../hooks/useAction';
import { useColors } from '../../hooks/useColors';
import type { AttachmentSource } from '../../services/attachmentService';

const SOURCES = [
  { source: 'camera', title: 'Take photo', icon: 'camera-outline' },
  { source: 'photos', title: 'Choose from photos', icon: 'images-outline' },
  { source: 'documents', title: 'Choose document', icon: 'folder-open-outline' },
] as const;

const LIMITS_TEXT = `PDFs and pictures up to ${MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE} MB each.`;

function PickFailureNotice({ failure }: { failure: ActionFailure }) {
  const { device } = useAdapters();
  const settingsAction = useAction(device.openAppSettings, {
    failureMessage: 'Couldn’t open Settings. Open it from your home screen and find Nameplate.',
    failureDisplay: 'inline',
  });
  const settingsLink = { label: 'Open Settings', onPress: settingsAction.run };

  return (
    <Notice
      tone="error"
      message={(settingsAction.failure ?? failure).message}
      action={failure.error instanceof PermissionDeniedError ? settingsLink : undefined}
    />
  );
}

interface SourceChoicesProps {
  isPicking: boolean;
  failure: ActionFailure | null;
  onSelect(source: AttachmentSource): void;
}

export function SourceChoices({ isPicking, failure, onSelect }: SourceChoicesProps) {
  const colors = useColors();

  return (
    <>
      {failure && <PickFailureNotice failure={failure} />}
      <SheetRows>
        {SOURCES.map(({ source, ...rowProps }) => (
          <ListRow key={source} {...rowProps} trailing={null} onPress={() => onSelect(source)} />
        ))}
      </SheetRows>
      <View style={styles.footer}>
        {isPicking && <ActivityIndicator color={colors.primary} aria-hidden />}
        <AppText variant="secondary" style={styles.footerText}>
          {isPicking ? 'Getting your file…' : LIMITS_TEXT}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 20 },
  footerText: { flex: 1 },
});
