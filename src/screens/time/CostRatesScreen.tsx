import { useState } from 'react';
import { z } from 'zod';
import type { CostRate } from '../../api/generated/api.schemas';
import { setCostRate, useListCostRates } from '../../api/generated/time';
import { NOT_PERSISTED } from '../../api/queryClient';
import {
  Avatar,
  Banner,
  createAmountSchema,
  FormAmountField,
  FormSheet,
  HistorySheet,
  ListScreen,
  showToast,
  Text,
  useZodForm,
  type ColumnList,
} from '../../components';
import { useEntityColumn } from '../../components/records';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import { matchesSearch } from '../../utils/text';
import { formatHourlyRate } from './timeDisplay';

const schema = z.object({ costRate: createAmountSchema({ isOptional: true }) });

function CostRateSheet({ rate, onClose }: { rate: CostRate; onClose: () => void }) {
  const { entityId, member, currency } = rate;
  const { orgId, name: entityName } = useEntityScope(entityId);
  const form = useZodForm(schema, { costRate: rate.costRate ?? '' });

  async function saveRate({ costRate }: z.output<typeof schema>) {
    await setCostRate(orgId, { entityId, userId: member.userId, costRate: costRate || null });
    showToast(`The cost rate of ${member.name} was ${costRate ? 'saved' : 'removed'}.`);
  }

  return (
    <FormSheet
      title={member.name}
      subtitle={entityName}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveRate }]}
      onClose={onClose}
    >
      <FormAmountField
        control={form.control}
        name="costRate"
        label="Cost per hour"
        currency={currency}
        hint="Time that is already entered keeps its rate. Leave this empty to let them give a rate with each entry."
      />
    </FormSheet>
  );
}

function RateCell({ rate: { costRate, currency } }: { rate: CostRate }) {
  if (costRate) {
    return formatHourlyRate(costRate, currency);
  }
  return (
    <Text color="textSecondary" weight="regular">
      Not set
    </Text>
  );
}

export default function CostRatesScreen() {
  const { orgId, entityParam } = useEntityScope();
  const canEdit = useHasPermission('cost_rates.edit');
  const search = useSearch();
  const query = useListCostRates(orgId, { entity: entityParam }, { query: NOT_PERSISTED });
  const [editedRate, setEditedRate] = useState<CostRate>();
  const [historyRate, setHistoryRate] = useState<CostRate>();
  const columns: ColumnList<CostRate> = [
    { key: 'avatar', title: '', slot: 'leading', render: rate => <Avatar name={rate.member.name} /> },
    { key: 'member', title: 'Person', slot: 'title', render: rate => rate.member.name },
    useEntityColumn(),
    { key: 'rate', title: 'Cost per hour', slot: 'amount', render: rate => <RateCell rate={rate} /> },
  ];
  return (
    <ListScreen
      title="Cost rates"
      header={
        <Banner
          icon="eye-off-outline"
          message="A cost rate prices a person's time. Only members who may see cost rates see it, or their labor cost."
        />
      }
      query={query}
      items={query.data?.items.filter(rate => matchesSearch(rate.member.name, search.term ?? ''))}
      columns={columns}
      getKey={rate => `${rate.entityId}:${rate.member.userId}`}
      search={search}
      searchPlaceholder="Search people"
      onPressItem={canEdit ? setEditedRate : setHistoryRate}
      getItemActions={rate => [
        canEdit && { label: 'Set rate', icon: 'pencil-outline', onPress: () => setEditedRate(rate) },
        { label: 'History', icon: 'history', onPress: () => setHistoryRate(rate) },
      ]}
      empty={{ icon: 'account-cash-outline', tone: 'neutral', title: 'No members in this entity' }}
    >
      {editedRate && <CostRateSheet rate={editedRate} onClose={() => setEditedRate(undefined)} />}
      {historyRate && (
        <HistorySheet
          isOpen
          record={{ type: 'cost_rate', id: historyRate.member.userId }}
          subtitle={historyRate.member.name}
          onClose={() => setHistoryRate(undefined)}
        />
      )}
    </ListScreen>
  );
}
