import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SAVE_FAILED_MESSAGE } from '../constants/messages';
import { useAction } from './useAction';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface EditorOptions<Values extends FieldValues, Output, Saved> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Unsaved changes that the form does not hold, such as picked files. */
  hasOtherChanges?: boolean;
  save(output: Output): Promise<Saved>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?(saved: Saved): void;
}

/**
 * Saves an editor screen's form once, and asks before Cancel, Android's back button or a swipe
 * discards unsaved changes.
 */
export function useEditor<Values extends FieldValues, Output, Saved>(
  options: EditorOptions<Values, Output, Saved>,
) {
  const { form, hasOtherChanges = false, save, onSaved } = options;
  const navigation = useNavigation();
  const requestDiscard = useDiscardConfirmation();
  const isFinishedRef = useRef(false);

  /** Leaves without the question about unsaved changes, as after a save or a delete. */
  function finishEditing(leaveScreen: () => void = navigation.goBack) {
    isFinishedRef.current = true;
    Keyboard.dismiss();
    leaveScreen();
  }

  const submitForm = form.handleSubmit(async output => {
    const saved = await save(output);
    finishEditing(onSaved && (() => onSaved(saved)));
  });

  // The screen stays pressable while it animates out, so a finished editor ignores Save.
  const saveAction = useAction(() => (isFinishedRef.current ? undefined : submitForm()), {
    failureMessage: SAVE_FAILED_MESSAGE,
    failureDisplay: 'inline',
  });

  const confirmDiscard = () =>
    requestDiscard('Discard changes?', 'What you entered here hasn’t been saved.');

  const { isDirty, isSubmitted, errors } = form.formState;

  // Leaving during a save would make `onSaved` navigate from the screen below.
  usePreventRemove(isDirty || hasOtherChanges || saveAction.isRunning, async ({ data }) => {
    if (isFinishedRef.current || (!saveAction.isRunning && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    submit: saveAction.run,
    isSaving: saveAction.isRunning,
    failureMessage: saveAction.failure?.message,
    isBlockedByFieldErrors: isSubmitted && Object.keys(errors).length > 0,
    finishEditing,
  };
}

export type Editor = ReturnType<typeof useEditor>;
