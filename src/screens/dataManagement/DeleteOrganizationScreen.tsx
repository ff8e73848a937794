import { useGetDataSummary } from '../../api/generated/data-management';
import { Card, DetailScreen, Section } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { Introduction, PointList, SummarySection, type Point } from './parts';
import { useOrganizationDeletion } from './useOrganizationDeletion';

function listSteps(deletionDate: string | null | undefined): Point[] {
  const deadline = deletionDate ? `On ${formatDate(deletionDate)}` : 'After 30 days';
  return [
    { icon: 'bell-outline', text: 'Every member sees the date in the app, and Admins are told by e-mail.' },
    { icon: 'undo', text: 'Until then the books work as usual, and any Admin can cancel.' },
    { icon: 'delete-outline', text: `${deadline}, everything is removed for good. Members keep their accounts.` },
    { icon: 'scale-balance', text: 'The law may require you to keep these records for years, so export them first.' },
  ];
}

export default function DeleteOrganizationScreen({ navigation }: RouteProps<'DeleteOrganization'>) {
  const { orgId, organizationName, deletionDate } = useOrganization();
  const query = useGetDataSummary(orgId);
  const { deletionAction, confirmationSheet } = useOrganizationDeletion('Delete…');
  return (
    <DetailScreen
      title="Delete organization"
      subtitle={organizationName}
      query={query}
      getPinnedActions={() => [
        { label: 'Export data', variant: 'secondary', onPress: () => navigation.navigate('ExportData') },
        deletionAction,
      ]}
    >
      {summary => (
        <>
          <Introduction
            icon={deletionDate ? 'timer-sand' : 'delete-outline'}
            tone="danger"
            title={deletionDate ? `Scheduled for ${formatDate(deletionDate)}` : `Delete ${organizationName}`}
            message={
              deletionDate
                ? `${organizationName} will be deleted on that day, unless an Admin cancels before.`
                : 'This removes the books of every entity, for every member.'
            }
          />
          <Section title="What happens">
            <Card>
              <PointList points={listSteps(deletionDate)} />
            </Card>
          </Section>
          <SummarySection title="What is removed" summary={summary} />
          {confirmationSheet}
        </>
      )}
    </DetailScreen>
  );
}
