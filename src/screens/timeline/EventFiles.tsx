import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ToolbarButton } from '../../components/buttons/ToolbarButton';
import { CardGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { AttachmentDraft } from '../../services/attachmentDrafts';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP } from '../../styles/metrics';
import { AttachmentPickerSheet } from '../attachments/AttachmentPickerSheet';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { FileRow } from '../attachments/FileRow';

function DraftRow({ draft, onRemove }: { draft: AttachmentDraft; onRemove(): void }) {
  const { displayName, file } = draft;
  const { attachmentService } = useServices();

  return (
    <View style={styles.draftRow}>
      <View style={layoutStyles.fill}>
        <FileRow name={displayName} uri={attachmentService.getPickedFileUri(file)} file={file} />
      </View>
      <ToolbarButton
        label={`Remove ${displayName}`}
        icon="close-circle"
        size={20}
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

interface EventFilesProps {
  /** Undefined for a new event. */
  eventId: string | undefined;
  drafts: AttachmentDraft[];
  onAdd(draft: AttachmentDraft): void;
  onRemove(draft: AttachmentDraft): void;
}

export function EventFiles({ eventId, drafts, onAdd, onRemove }: EventFilesProps) {
  const { attachmentService } = useServices();
  // Unlike the form, this list is live: the viewer that it opens can rename and delete.
  const query = useServiceQuery(attachmentService.listEventAttachments, eventId);
  const attachments = query.data ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="Files">
      <View style={styles.content}>
        {query.status === 'failed' && (
          <Notice
            tone="error"
            message="Couldn’t load this event’s files."
            action={{ label: 'Retry', onPress: query.retry }}
          />
        )}
        {attachments.length + drafts.length > 0 && (
          <CardGroup>
            {attachments.map(attachment => (
              <AttachmentRow key={attachment.id} attachment={attachment} />
            ))}
            {drafts.map(draft => (
              <DraftRow key={draft.file.path} draft={draft} onRemove={() => onRemove(draft)} />
            ))}
          </CardGroup>
        )}
        <ActionButton
          label="Attach a file"
          icon="attach"
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <AttachmentPickerSheet
          isReceiptExpected
          onAdd={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP },
  draftRow: { flexDirection: 'row', alignItems: 'center' },
});
