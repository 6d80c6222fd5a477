import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { formatCount, joinDetails } from '../../domain/textFormat';
import type { OmittedFile } from '../../services/backup/backupSnapshot';

const COLLAPSED_FILE_COUNT = 3;

export function OmittedFilesNotice({ omittedFiles }: { omittedFiles: OmittedFile[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFiles = isExpanded ? omittedFiles : omittedFiles.slice(0, COLLAPSED_FILE_COUNT);
  const hiddenCount = omittedFiles.length - shownFiles.length;
  const lines = [
    `Left out ${formatCount(omittedFiles.length, 'file')}, missing or damaged on this phone:`,
    ...shownFiles.map(file => `• ${joinDetails([file.displayName, file.applianceName])}`),
  ];
  const expandAction = {
    label: `Show ${hiddenCount.toLocaleString()} more`,
    onPress: () => setIsExpanded(true),
  };

  return (
    <Notice
      tone="warning"
      message={lines.join('\n')}
      action={hiddenCount > 0 ? expandAction : undefined}
    />
  );
}
