import type { CustomReport } from '../../api/generated/api.schemas';
import {
  deleteCustomReport,
  updateCustomReport,
  useGetCustomReport,
  useRunCustomReport,
} from '../../api/generated/custom-reports';
import {
  Banner,
  ConfirmDialog,
  ContextPeriod,
  HistorySheet,
  showErrorToast,
  showToast,
  type ActionList,
} from '../../components';
import { ReportScreen } from '../../components/report';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isIsoDate } from '../../utils/dates';
import { usePinAction } from './usePinAction';

function useMenuActions(report: CustomReport | undefined, onOpenHistory: () => void, onDelete: () => void): ActionList {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const canCopy = useHasPermission('reports.manage');
  const createPinAction = usePinAction();
  if (!report) {
    return [];
  }
  const { id, version, isShared, allowedActions } = report;
  const toggleSharing = () =>
    updateCustomReport(orgId, id, { version, isShared: !isShared }).then(
      () => showToast(isShared ? 'Only you can see this report now.' : 'Shared. Each reader sees their own entities.'),
      error => showErrorToast(error),
    );
  return [
    createPinAction(report),
    allowedActions.includes('share') && {
      label: isShared ? 'Stop sharing' : 'Share with the organization',
      icon: isShared ? 'lock-outline' : 'account-multiple-outline',
      needsConnection: true,
      onPress: toggleSharing,
    },
    canCopy && {
      label: 'Make a copy',
      icon: 'content-duplicate',
      onPress: () => navigation.navigate('NewCustomReport', { copyOf: id }),
    },
    { label: 'History', icon: 'history', onPress: onOpenHistory },
    allowedActions.includes('delete') && {
      label: 'Delete report',
      icon: 'trash-can-outline',
      variant: 'danger',
      needsConnection: true,
      onPress: onDelete,
    },
  ];
}

export default function CustomReportScreen({ route, navigation }: RouteProps<'CustomReport'>) {
  const { id, from = '', to = '' } = route.params;
  const { orgId, entityParam, fiscalStartMonth } = useEntityScope();
  const chosenPeriod = isIsoDate(from) && isIsoDate(to) && from <= to ? { from, to } : undefined;
  const params = { entity: entityParam, ...chosenPeriod };
  const query = useRunCustomReport(orgId, id, params);
  const saved = useGetCustomReport(orgId, id).data;
  const [historySheet, deleteDialog] = [useDisclosure(), useDisclosure()];
  const filterText = query.data?.filters.map(({ dimension, label }) => `${dimension} ${label}`).join(' and ');
  const editAction = saved?.allowedActions.includes('edit') && {
    label: 'Edit',
    onPress: () => navigation.navigate('EditCustomReport', { id }),
    needsConnection: true,
  };

  async function deleteReport() {
    await deleteCustomReport(orgId, id);
    showToast('Report deleted');
    navigation.goBack();
  }

  return (
    <ReportScreen
      title={saved?.name ?? query.data?.title ?? 'Custom report'}
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/custom/${id}`, params }}
      actions={[editAction && { ...editAction, icon: 'pencil-outline', isPrimary: true }]}
      menuActions={useMenuActions(saved, historySheet.open, deleteDialog.open)}
      controls={
        <ContextPeriod
          value={chosenPeriod ?? query.data?.range}
          onChange={period => navigation.setParams(period)}
          fiscalStartMonth={fiscalStartMonth}
        />
      }
      header={filterText ? <Banner icon="filter-variant" message={`Only lines of ${filterText}.`} /> : undefined}
      empty={{ icon: 'eye-off-outline', tone: 'neutral', title: 'Every row is hidden', action: editAction }}
    >
      <HistorySheet record={{ type: 'custom_report', id }} subtitle={saved?.name} {...historySheet.props} />
      <ConfirmDialog
        title={`Delete ${saved?.name}?`}
        message={saved?.isShared ? 'It disappears for everyone. The books do not change.' : 'The books do not change.'}
        confirmLabel="Delete report"
        variant="danger"
        onConfirm={deleteReport}
        {...deleteDialog.props}
      />
    </ReportScreen>
  );
}
