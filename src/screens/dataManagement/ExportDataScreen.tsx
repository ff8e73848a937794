import { Platform, View } from 'react-native';
import { getErrorMessage } from '../../api/ApiError';
import type { DataSummary, RequestProgress } from '../../api/generated/api.schemas';
import { useGetDataSummary } from '../../api/generated/data-management';
import { Banner, Card, DetailScreen, ProgressBar, Section, tw, type Action } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { formatNumber } from '../../utils/money';
import { Introduction, PointList, SummarySection, type Point } from './parts';
import { useDataExport } from './useDataExport';

const NOTES: Point[] = [
  { icon: 'file-delimited-outline', text: 'Records are CSV files, which open in any spreadsheet.' },
  { icon: 'shield-lock-outline', text: 'The archive has no password. Tax IDs in it are masked.' },
  { icon: 'history', text: 'The export is recorded in the audit trail under your name.' },
];

/** A download is held in memory, on Android twice over in a heap of about 256 MB. The records add to this size. */
const MAX_PHONE_ATTACHMENT_BYTE_COUNT = 64 * 1024 * 1024;

function isTooLargeForDevice({ attachmentByteCount }: DataSummary): boolean {
  return Platform.OS !== 'web' && attachmentByteCount > MAX_PHONE_ATTACHMENT_BYTE_COUNT;
}

function ExportProgress({ progress }: { progress: RequestProgress | null }) {
  const { stage = 'Preparing the export', completedCount = 0, totalCount = 0 } = progress ?? {};
  const counts = totalCount > 0 ? ` ${formatNumber(completedCount)} of ${formatNumber(totalCount)}` : '';
  return (
    <View style={tw`bg-primarySurface`}>
      <Banner icon="tray-arrow-down" message={`${stage}…${counts}`} />
      <ProgressBar label="Export" percent={totalCount > 0 ? (100 * completedCount) / totalCount : 0} />
    </View>
  );
}

export default function ExportDataScreen() {
  const { orgId, organizationName } = useOrganization();
  const query = useGetDataSummary(orgId);
  const { status, error, progress, startExport, stopExport } = useDataExport();
  const action: Action =
    status === 'pending'
      ? { label: 'Stop export', variant: 'secondary', onPress: stopExport }
      : { label: 'Export everything', icon: 'tray-arrow-down', onPress: startExport, needsConnection: true };
  return (
    <DetailScreen
      title="Export data"
      subtitle={organizationName}
      query={query}
      getPinnedActions={summary => (isTooLargeForDevice(summary) ? [] : [action])}
      footer={
        <>
          {status === 'pending' && <ExportProgress progress={progress} />}
          {status === 'success' && <Banner tone="success" message="The export is complete." />}
          {status === 'error' && (
            <Banner tone="danger" message={`The export didn't finish. ${getErrorMessage(error)}`} />
          )}
        </>
      }
    >
      {summary => (
        <>
          {isTooLargeForDevice(summary) ? (
            <Introduction
              icon="monitor"
              tone="warning"
              title="Export from a computer"
              message={`The archive of ${organizationName} is too large for this device. Sign in to Ledgerspan in a browser on a computer, and choose Export data in Settings.`}
            />
          ) : (
            <Introduction
              icon="archive-outline"
              title="A copy of everything"
              message={`One ZIP archive with all records and attachments of ${organizationName}. Large books take a few minutes, so keep this screen open.`}
            />
          )}
          <SummarySection title="What you get" summary={summary} />
          <Section title="Good to know">
            <Card>
              <PointList points={NOTES} />
            </Card>
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
