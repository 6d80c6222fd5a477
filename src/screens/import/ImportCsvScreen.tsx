import { useState } from 'react';
import { ModalFrame } from '../../components/layout/ModalFrame';
import { useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import type { CsvFile } from '../../services/import/importService';
import { ChooseFilePrompt } from './ChooseFilePrompt';
import { FilePreview } from './FilePreview';

export function ImportCsvScreen() {
  const { importService } = useServices();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [pickCount, setPickCount] = useState(0);

  const pickAction = useAction(
    async () => {
      const pickedFile = await importService.pickCsvFile();
      if (pickedFile !== null) {
        setFile(pickedFile);
        setPickCount(count => count + 1);
      }
    },
    { failureMessage: 'The file couldn’t be opened. Try again.', failureDisplay: 'inline' },
  );
  const fileChooser = {
    isPicking: pickAction.isRunning,
    failureMessage: pickAction.failure?.message,
    pickFile: pickAction.run,
  };

  return (
    <ModalFrame title="Import CSV">
      {file === null ? (
        <ChooseFilePrompt fileChooser={fileChooser} />
      ) : (
        // The key discards the choices made for the previous file.
        <FilePreview key={pickCount} file={file} fileChooser={fileChooser} />
      )}
    </ModalFrame>
  );
}
