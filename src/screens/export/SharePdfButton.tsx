import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/Notice';
import type { SharedFile } from '../../platform/shareSheet';
import { useShareFile } from './useShareFile';

export function SharePdfButton({ createPdf }: { createPdf(): Promise<SharedFile> }) {
  const { run, isRunning, failure } = useShareFile(createPdf, {
    failureMessage: 'Couldn’t create the PDF. Try again.',
    failureDisplay: 'inline',
  });

  return (
    <>
      {failure && <Notice tone="error" message={failure.message} />}
      <ActionButton
        label={isRunning ? 'Creating PDF…' : 'Share PDF'}
        icon="share-outline"
        isBusy={isRunning}
        onPress={run}
      />
    </>
  );
}
