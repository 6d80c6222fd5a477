import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Editor } from '../../hooks/useEditor';
import { useIsKeyboardOverCompactHeight } from '../../hooks/windowSpace';
import { layoutStyles } from '../../styles/layoutStyles';
import { GAP, SCREEN_PADDING } from '../../styles/metrics';
import { AppText } from '../AppText';
import { ActionButton } from '../buttons/ActionButton';
import { BottomActionBar } from '../layout/BottomActionBar';
import { Notice } from '../Notice';
import { FormScrollView } from './FormScrollView';

interface SaveControlsProps {
  editor: Omit<Editor, 'finishEditing'>;
  submitLabel?: string;
}

function SaveControls({ editor, submitLabel = 'Save' }: SaveControlsProps) {
  return (
    <>
      {editor.failureMessage ? <Notice tone="error" message={editor.failureMessage} /> : null}
      {editor.isBlockedByFieldErrors && (
        <AppText variant="secondary" color="error" style={styles.hint}>
          Not saved yet. Check the marked fields.
        </AppText>
      )}
      <ActionButton label={submitLabel} isBusy={editor.isSaving} onPress={editor.submit} />
    </>
  );
}

/** The scrolling fields of a modal or sheet editor, with Save and its failure below. */
export function EditorBody({ children, ...saveProps }: PropsWithChildren<SaveControlsProps>) {
  const isSaveFixed = !useIsKeyboardOverCompactHeight();

  return (
    <>
      <FormScrollView contentStyle={[layoutStyles.contentColumn, styles.content]}>
        {children}
        {!isSaveFixed && <SaveControls {...saveProps} />}
      </FormScrollView>
      {isSaveFixed && (
        <BottomActionBar>
          <SaveControls {...saveProps} />
        </BottomActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingBottom: SCREEN_PADDING },
  hint: { textAlign: 'center' },
});
