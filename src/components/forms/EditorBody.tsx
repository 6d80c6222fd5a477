import type { PropsWithChildren } from 'react';
import type { Editor } from '../../hooks/useEditor';
import { ActionButton } from '../buttons/ActionButton';
import { BottomActionBar } from '../layout/BottomActionBar';
import { ScrollContent } from '../layout/ScrollContent';
import { Notice } from '../Notice';

/** The scrolling fields of an editor inside a `ModalFrame`, with Save and its failure below. */
export function EditorBody({ editor, children }: PropsWithChildren<{ editor: Editor }>) {
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <BottomActionBar>
        {editor.failureMessage ? <Notice tone="error" message={editor.failureMessage} /> : null}
        <ActionButton label="Save" isBusy={editor.isSaving} onPress={editor.submit} />
      </BottomActionBar>
    </>
  );
}
