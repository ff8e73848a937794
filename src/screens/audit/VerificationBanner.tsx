import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { AuditVerification, RequestProgress } from '../../api/generated/api.schemas';
import { useGetAuditVerification, verifyAuditTrail } from '../../api/generated/audit';
import { ActionRow, Banner, ProgressBar, Sheet, showErrorToast, Text, tw } from '../../components';
import { ChangeList } from '../../components/history/ChangeList';
import { EventSummary, formatReason } from '../../components/history/EventSummary';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrganization } from '../../hooks/useOrganization';
import { REQUEST_ID_HEADER, useRequestProgress } from '../../hooks/useRequestProgress';
import { formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { formatCount } from '../../utils/text';

const DIALOG_WIDTH = 600;

function useVerification() {
  const { orgId } = useOrganization();
  const status = useGetAuditVerification(orgId);
  const mutation = useMutation({
    mutationFn: async (requestId: string) => {
      await verifyAuditTrail(orgId, { headers: { [REQUEST_ID_HEADER]: requestId } });
      // Until the new result has loaded, the banner would show the previous one.
      await status.refetch();
    },
    onError: error => showErrorToast(error),
  });
  const progress = useRequestProgress(mutation.isPending ? mutation.variables : undefined);
  return { status, progress, isRunning: mutation.isPending, verify: () => mutation.mutate(createUuid()) };
}

function ProgressBanner({ progress }: { progress: RequestProgress | null }) {
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  const counts = `${formatNumber(completedCount)} of ${formatCount(totalCount, 'event')} checked.`;
  return (
    <View style={tw`min-h-11 justify-between bg-primarySurface`}>
      <Banner icon="shield-lock-outline" message={totalCount > 0 ? `Verifying… ${counts}` : 'Verifying…'} />
      <ProgressBar label="Verification" percent={totalCount > 0 ? (100 * completedCount) / totalCount : 0} height={3} />
    </View>
  );
}

function ProblemList({ verification }: { verification: AuditVerification }) {
  return (
    <>
      {verification.problems.map(({ message, event, kind }) => (
        <View key={message} style={tw`gap-3`}>
          <Banner tone="danger" icon="shield-alert-outline" message={message} isInset />
          {event && (
            <>
              <Text variant="overline">{kind === 'event_removed' ? 'The event after the gap' : 'The event'}</Text>
              <EventSummary event={event} facts={[formatDateTime(event.at), formatReason(event)]}>
                <ChangeList event={event} />
              </EventSummary>
            </>
          )}
        </View>
      ))}
      <Text variant="secondary">
        Ledgerspan never changes an event or a posted entry, so this was done directly in the database. Checking stops
        at the first problem of each entity. Ask whoever runs your server to compare it with a backup.
      </Text>
    </>
  );
}

/** The latest verification's result, and the control that starts another. */
export function VerificationBanner() {
  const { status, progress, isRunning, verify } = useVerification();
  const { isOnline } = useConnectionStatus();
  const sheet = useDisclosure();
  const latest = status.data?.latest;
  const verifyAction = isOnline ? { label: 'Verify', onPress: verify } : undefined;
  if (isRunning) {
    return <ProgressBanner progress={progress} />;
  }
  if (!latest) {
    const message = status.data
      ? 'This trail is tamper-evident. It has not been verified yet.'
      : 'This trail is tamper-evident.';
    return <Banner tone="neutral" icon="shield-lock-outline" message={message} action={verifyAction} />;
  }
  const time = formatDateTime(latest.verifiedAt);
  if (latest.valid) {
    const message = `${formatCount(latest.eventCount, 'event')} checked on ${time}. None was altered.`;
    return <Banner tone="success" icon="shield-check-outline" message={message} action={verifyAction} />;
  }
  const verifyAgain = () => {
    sheet.close();
    verify();
  };
  return (
    <>
      <Banner
        tone="danger"
        icon="shield-alert-outline"
        message={latest.problems[0].message}
        action={{ label: 'Details', onPress: sheet.open }}
      />
      <Sheet
        title="Verification failed"
        subtitle={`Checked on ${time}`}
        width={DIALOG_WIDTH}
        footer={<ActionRow actions={[{ label: 'Verify again', onPress: verifyAgain, needsConnection: true }]} />}
        {...sheet.props}
      >
        <ProblemList verification={latest} />
      </Sheet>
    </>
  );
}
