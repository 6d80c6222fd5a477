import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/appContext';
import type { AttachmentDraft } from '../../services/attachmentDrafts';

/** Holds an editor's picked files, and deletes their temporary copies when the editor closes. */
export function useAttachmentDrafts() {
  const { attachmentService } = useServices();
  const [drafts, setDrafts] = useState<AttachmentDraft[]>([]);

  const discardDrafts = useEffectEvent(() => {
    attachmentService.discardFiles(drafts.map(draft => draft.file));
  });
  useEffect(() => () => discardDrafts(), []);

  function addDraft(draft: AttachmentDraft) {
    setDrafts(currentDrafts => [...currentDrafts, draft]);
  }

  function removeDraft(removedDraft: AttachmentDraft) {
    setDrafts(currentDrafts => currentDrafts.filter(draft => draft !== removedDraft));
    attachmentService.discardFiles([removedDraft.file]);
  }

  return { drafts, addDraft, removeDraft };
}
