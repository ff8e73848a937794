import { View } from 'react-native';
import { getErrorMessage } from '../../../api/ApiError';
import type { CustomReportDefinition } from '../../../api/generated/api.schemas';
import { EmptyState, ListSkeleton, mergeClasses, QueryBoundary, Text, tw } from '../../../components';
import { isMissingRateError, MissingRateState, ReportTable, ReportWarnings } from '../../../components/report';
import { useIsWide } from '../../../hooks/useIsWide';
import { localizeText } from '../../../utils/localizeText';
import { joinFacts } from '../../../utils/text';
import { findFault, type Fault, type usePreview } from './preview';

interface PreviewPaneProps {
  definition: CustomReportDefinition;
  query: ReturnType<typeof usePreview>;
  onOpenFault: (fault: Fault) => void;
}

export function PreviewPane({ definition, query, onOpenFault }: PreviewPaneProps) {
  const isWide = useIsWide();
  const fault = findFault(query.error);
  if (definition.rows.length === 0 || definition.columns.length === 0) {
    const message = `Add a ${
      definition.rows.length === 0 ? 'row' : 'column'
    }, and your figures appear here as you build.`;
    return <EmptyState icon="table-large" tone="neutral" title="Nothing to preview yet" message={message} />;
  }
  if (fault) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={fault.part === 'rows' ? 'A row needs fixing' : 'A column needs fixing'}
        message={getErrorMessage(query.error)}
        action={{ label: 'Fix it', variant: 'secondary', onPress: () => onOpenFault(fault) }}
      />
    );
  }
  if (isMissingRateError(query.error)) {
    return <MissingRateState error={query.error} />;
  }
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton />}>
      {report => (
        <View style={mergeClasses('flex-1', isWide && 'gap-2')}>
          <Text role="status" variant="secondary" style={!isWide && tw`px-4 py-2`}>
            {joinFacts([
              isWide && 'Live preview',
              report.scope,
              localizeText(report.subtitle),
              query.isPlaceholderData && 'Updating…',
            ])}
          </Text>
          <ReportWarnings notes={report.notes} />
          <ReportTable report={report} canOpen={() => false} onOpen={() => undefined} />
        </View>
      )}
    </QueryBoundary>
  );
}
