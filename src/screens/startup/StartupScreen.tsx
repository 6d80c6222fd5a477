import { FailureMessage } from '../../components/FailureMessage';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TabScreenHeader } from '../../components/layout/TabScreenHeader';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { getUserMessage } from '../../domain/errors';
import type { Startup } from '../../hooks/useStartup';

export function StartupScreen({ startup }: { startup: Startup }) {
  if (startup.status !== 'failed') {
    return (
      <ScreenFrame>
        <TabScreenHeader title="Appliances" />
        <LoadingSkeleton />
      </ScreenFrame>
    );
  }

  const cause = getUserMessage(
    startup.error,
    'The phone’s storage couldn’t be read. If this continues, restart the phone.',
  );
  return (
    <ScreenFrame>
      <FailureMessage
        title="Couldn’t open your records"
        message={`${cause} Nothing was erased.`}
        onRetry={startup.retry}
      />
    </ScreenFrame>
  );
}
