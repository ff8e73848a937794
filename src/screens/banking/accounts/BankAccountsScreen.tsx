import { useState } from 'react';
import type { Entity } from '../../../api/generated/api.schemas';
import { getListBankOverviewsQueryKey, listBankOverviews } from '../../../api/generated/banking';
import {
  Button,
  CardGrid,
  getListItems,
  QueryBoundary,
  RefreshErrorBanner,
  Screen,
  ScrollBody,
  Section,
  useListQuery,
} from '../../../components';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { AccountCard } from './AccountCard';
import { NewAccountSheet } from './AccountSheets';

export default function BankAccountsScreen() {
  const { orgId, entityParam, isConsolidated } = useEntityScope();
  const { entities } = useOrganization();
  const chooseEntity = useChooseEntity();
  const [newAccountEntity, setNewAccountEntity] = useState<Entity>();
  const params = { entity: entityParam, limit: 200 };
  const query = useListQuery({
    queryKey: getListBankOverviewsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listBankOverviews(orgId, { ...params, cursor }, undefined, signal),
  });
  const accounts = getListItems(query.data);
  const newAction = useHasPermission('banking.manage') && {
    label: 'New account',
    needsConnection: true,
    onPress: () => chooseEntity(setNewAccountEntity),
  };

  function renderAccounts(entity: Entity) {
    const cards = accounts
      .filter(account => account.entityId === entity.id)
      .map(account => <AccountCard key={account.id} account={account} />);
    return (
      cards.length > 0 && (
        <Section key={entity.id} title={isConsolidated ? entity.name : 'Bank and card accounts'} icon="domain">
          <CardGrid minItemWidth={320} maxColumnCount={3}>
            {cards}
          </CardGrid>
        </Section>
      )
    );
  }

  return (
    <Screen
      title="Bank accounts"
      actions={[newAction && { ...newAction, icon: 'plus', isPrimary: true }]}
      dataUpdatedAt={query.dataUpdatedAt}
      header={<RefreshErrorBanner query={query} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          isEmpty={() => accounts.length === 0}
          empty={{
            icon: 'bank-outline',
            title: 'No bank accounts yet',
            message: 'Add a bank or credit card account, import its statements and reconcile it with your books.',
            action: newAction && { ...newAction, label: 'Create first account' },
          }}
        >
          {() => entities.map(renderAccounts)}
        </QueryBoundary>
        {query.hasNextPage && <Button label="Load more" variant="text" onPress={() => query.fetchNextPage()} />}
      </ScrollBody>
      {newAccountEntity && <NewAccountSheet entity={newAccountEntity} onClose={() => setNewAccountEntity(undefined)} />}
    </Screen>
  );
}
