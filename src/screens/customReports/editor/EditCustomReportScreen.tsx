import { updateCustomReport, useGetCustomReport } from '../../../api/generated/custom-reports';
import { DetailScreen, showToast } from '../../../components';
import { useFreshRecord } from '../../../hooks/useFreshRecord';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { ReportEditor, type ReportValues } from './ReportEditor';

const TITLE = 'Edit report';

export default function EditCustomReportScreen({ route, navigation }: RouteProps<'EditCustomReport'>) {
  const { orgId } = useOrganization();
  const query = useGetCustomReport(orgId, route.params.id);
  const report = useFreshRecord(query);
  if (!report) {
    return (
      <DetailScreen title={TITLE} leading="close" query={{ ...query, data: undefined }}>
        {() => null}
      </DetailScreen>
    );
  }
  const { id, version, name, isShared, definition, allowedActions } = report;

  async function saveReport(values: ReportValues) {
    await updateCustomReport(orgId, id, { ...values, version });
    showToast('Report saved');
    navigation.goBack();
  }

  return (
    <ReportEditor
      title={TITLE}
      initialValues={{ name, isShared, definition }}
      canShare={allowedActions.includes('share')}
      onSave={saveReport}
    />
  );
}
