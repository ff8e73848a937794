import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import * as aging from '../../api/generated/aging';
import type { Report } from '../../api/generated/api.schemas';
import { ContextDate, ContextItem, mergeClasses } from '../../components';
import { ReportScreen, ReportTable, useDrillDown, useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { DOCUMENT_SIDES } from '../documents/documentSides';
import { parseSide } from '../payments/paymentDisplay';
import { AgingChart } from './AgingChart';
import type { AgingParams } from './routes';

const AGING_SIDES = {
  sales: {
    title: 'Receivables aging',
    name: 'ar-aging',
    getQueryKey: aging.getGetReceivablesAgingQueryKey,
    getReport: aging.getReceivablesAging,
  },
  purchases: {
    title: 'Payables aging',
    name: 'ap-aging',
    getQueryKey: aging.getGetPayablesAgingQueryKey,
    getReport: aging.getPayablesAging,
  },
};

function AgingBody({ report, onRefresh }: { report: Report; onRefresh: () => Promise<unknown> }) {
  return (
    <View style={mergeClasses('flex-1', useIsWide() && 'gap-4 px-6 py-5')}>
      <AgingChart report={report} />
      <ReportTable report={report} onRefresh={onRefresh} {...useDrillDown(report)} />
    </View>
  );
}

export default function AgingScreen({ route }: Pick<RouteProps<keyof AgingParams>, 'route'>) {
  const routeParams: Partial<AgingParams['Aging']> = route.params ?? {};
  const side = route.name === 'PayablesAging' ? 'purchases' : parseSide(routeParams.side);
  const { title, name, getQueryKey, getReport } = AGING_SIDES[side];
  const documents = DOCUMENT_SIDES[side];
  const navigation = useAppNavigation();
  const { orgId, entityParam, name: scopeName } = useEntityScope();
  const { to } = useReportPeriod(routeParams);
  const params = { entity: entityParam, to, partyId: routeParams.partyId };
  const query = useQuery({
    queryKey: getQueryKey(orgId, params),
    queryFn: ({ signal }) => getReport(orgId, params, undefined, signal),
  });
  // The subtitle of one party's aging is "<party> · As of <date>".
  const partyName = params.partyId && query.data?.subtitle.split(' · ').slice(0, -1).join(' · ');
  const partyScope = params.partyId ? ` for this ${documents.partyKind} in ${scopeName}` : '';
  return (
    <ReportScreen
      title={title}
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/${name}`, params }}
      controls={
        <>
          {partyName ? <ContextItem icon="account-outline" title={documents.partyLabel} label={partyName} /> : null}
          <ContextDate value={to} onChange={date => navigation.setParams({ to: date })} />
        </>
      }
      renderBody={report => <AgingBody report={report} onRefresh={query.refetch} />}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing is owed',
        message: `No ${documents.title.toLowerCase()} were open${partyScope} on ${formatDate(to)}.`,
        action: {
          label: `View ${documents.title.toLowerCase()}`,
          variant: 'secondary',
          onPress: () => navigation.push(documents.routes.list),
        },
      }}
    />
  );
}
