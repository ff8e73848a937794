import { createCustomReport, useGetCustomReport } from '../../../api/generated/custom-reports';
import { DetailScreen, showToast } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { BLANK_DEFINITION, TEMPLATES } from '../templates';
import { ReportEditor, type ReportValues } from './ReportEditor';

const TITLE = 'New report';

export default function NewCustomReportScreen({ route, navigation }: RouteProps<'NewCustomReport'>) {
  const { orgId } = useOrganization();
  const { template: templateKey, copyOf = '' } = route.params ?? {};
  const original = useGetCustomReport(orgId, copyOf, { query: { enabled: copyOf !== '' } });
  if (copyOf && !original.data) {
    return (
      <DetailScreen title={TITLE} leading="close" query={original}>
        {() => null}
      </DetailScreen>
    );
  }
  const template = Object.entries(TEMPLATES).find(([key]) => key === templateKey)?.[1];
  const copy = original.data && { ...original.data, name: `Copy of ${original.data.name}` };
  const { name, definition } = copy ?? template ?? { name: '', definition: BLANK_DEFINITION };

  async function saveReport(values: ReportValues) {
    const { id } = await createCustomReport(orgId, values);
    showToast('Report saved');
    navigation.replace('CustomReport', { id });
  }

  return (
    <ReportEditor title={TITLE} initialValues={{ name, definition, isShared: false }} canShare onSave={saveReport} />
  );
}
