import type { Period } from '../../../api/generated/api.schemas';
import { Avatar, ListRow, Section } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { selectEntity } from '../../../store/sessionActions';
import { getMonthRange } from '../../../utils/periods';
import { RowsCard } from '../../commandCenter/RowsCard';

/** The month's figures. Reports follow the entity switcher, so opening one selects the period's entity. */
export function ReviewSection({ period: { entityId, month } }: { period: Period }) {
  const navigation = useAppNavigation();
  const { orgId } = useEntityScope(entityId);
  const canViewReports = useHasPermission('reports.view');
  const statementParams = { ...getMonthRange(month), compare: 'prior_period' };
  const links = [
    { title: 'Profit & Loss', icon: 'chart-line', open: () => navigation.push('ProfitAndLoss', statementParams) },
    { title: 'Balance Sheet', icon: 'scale-balance', open: () => navigation.push('BalanceSheet', statementParams) },
    { title: 'Changes to explain', icon: 'lightbulb-on-outline', open: () => navigation.push('Insights', { month }) },
  ] as const;
  return (
    canViewReports && (
      <Section title="Review the month" icon="chart-box-outline">
        <RowsCard>
          {links.map(({ title, icon, open }) => (
            <ListRow
              key={title}
              leading={<Avatar icon={icon} size={32} />}
              title={title}
              showsChevron
              onPress={() => {
                selectEntity(orgId, entityId);
                open();
              }}
            />
          ))}
        </RowsCard>
      </Section>
    )
  );
}
