import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/Notice';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { formatCalendarDate, formatTimeOfDay } from '../../domain/dates/dateFormat';
import { toLocalDateTime } from '../../domain/dates/localDateTime';
import { formatCount } from '../../domain/textFormat';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { BackupCounts } from './BackupCounts';
import { SheetActions } from './SheetActions';

interface ConfirmRestoreSheetProps {
  manifest: BackupManifest;
  hasSavedBackup: boolean;
  failureMessage: string | undefined;
  onRestore(): void;
  onBackUp(): void;
  onCancel(): void;
}

/** `counts` is undefined while it loads, and when the current records cannot be read. */
function describeReplacement(counts?: { applianceCount: number; attachmentCount: number }): string {
  if (counts === undefined) {
    return 'Everything now on this phone in Nameplate will be replaced.';
  }
  const appliances = formatCount(counts.applianceCount, 'appliance');
  const files =
    counts.attachmentCount > 0 ? ` and ${formatCount(counts.attachmentCount, 'file')}` : '';
  return `The ${appliances}${files} now on this phone will be replaced.`;
}

export function ConfirmRestoreSheet(props: ConfirmRestoreSheetProps) {
  const { manifest, hasSavedBackup, failureMessage, onRestore, onBackUp, onCancel } = props;
  const { restoreService } = useServices();
  const timeZone = useAppStore(state => state.timeZone);
  const currentCounts = useServiceQuery(restoreService.countCurrentRecords).data;
  const replacesRecords = currentCounts?.applianceCount !== 0;
  const { date, time } = toLocalDateTime(Date.parse(manifest.createdAt), timeZone);

  return (
    <RouteSheet
      title="Restore this backup?"
      subtitle={`Made ${formatCalendarDate(date)} at ${formatTimeOfDay(time)}`}
    >
      <BackupCounts manifest={manifest} />
      {replacesRecords ? (
        <Notice tone="error" icon="warning-outline" message={describeReplacement(currentCounts)} />
      ) : (
        <Notice tone="neutral" message="This phone has no appliances yet, so none are replaced." />
      )}
      {hasSavedBackup && <Notice tone="success" message="Your current data is backed up." />}
      {failureMessage && (
        <Notice tone="error" message={`${failureMessage} Nothing on this phone was changed.`} />
      )}
      <SheetActions>
        <ActionButton
          label="Replace and restore"
          variant={replacesRecords ? 'danger' : 'primary'}
          onPress={onRestore}
        />
        {replacesRecords && !hasSavedBackup && (
          <ActionButton label="Back up current data first" variant="secondary" onPress={onBackUp} />
        )}
        <ActionButton label="Cancel" variant="text" onPress={onCancel} />
      </SheetActions>
    </RouteSheet>
  );
}
