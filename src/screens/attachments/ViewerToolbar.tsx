import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon, type IconName } from '../../components/Icon';
import type { Attachment } from '../../domain/records/attachment';
import { useServices } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useColors } from '../../hooks/useColors';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { AttachmentEditorSheet } from './AttachmentEditorSheet';

const ICON_SIZE = 24;

interface ViewerButtonProps {
  label: string;
  icon: IconName;
  color?: 'primary' | 'error';
  isBusy?: boolean;
  onPress(): void;
}

function ViewerButton({ label, icon, color = 'primary', isBusy, onPress }: ViewerButtonProps) {
  const colors = useColors();

  return (
    <Touchable
      aria-label={`${label} file`}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} aria-hidden />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText variant="badge" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ViewerToolbarProps {
  attachment: Attachment;
  isFileMissing: boolean;
}

export function ViewerToolbar({ attachment, isFileMissing }: ViewerToolbarProps) {
  const { attachmentService } = useServices();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const shareAction = useAction(() => attachmentService.shareAttachment(attachment.id), {
    failureMessage: 'Couldn’t share this file. Try again.',
  });
  const deleteAction = useDeleteAction({
    title: `Delete ${attachment.displayName}?`,
    message: 'Nameplate’s copy of this file is deleted. This can’t be undone.',
    async onDelete() {
      await attachmentService.deleteAttachment(attachment.id);
      showConfirmationToast('File deleted');
    },
  });

  return (
    <View style={[layoutStyles.contentColumn, styles.toolbar]}>
      {!isFileMissing && (
        <ViewerButton
          label="Share"
          icon="share-outline"
          isBusy={shareAction.isRunning}
          onPress={shareAction.run}
        />
      )}
      <ViewerButton label="Edit" icon="create-outline" onPress={() => setIsEditorOpen(true)} />
      <ViewerButton label="Delete" icon="trash-outline" color="error" onPress={deleteAction.run} />
      {isEditorOpen && (
        <AttachmentEditorSheet attachment={attachment} onClose={() => setIsEditorOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  spinner: { height: ICON_SIZE },
});
