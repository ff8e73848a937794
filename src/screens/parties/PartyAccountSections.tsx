import type { Party, PartyAccount, PartyActivity, PartyBalance } from '../../api/generated/api.schemas';
import { Amount, Badge, Card, CardGrid, EmptyState, KpiTile, ListRow, Section } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney, isNegative, isZero } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { getPartySide } from './partyDisplay';

interface AccountSectionProps {
  party: Party;
  account: PartyAccount;
}

export function BalanceTiles({ party, balance }: { party: Party; balance: PartyBalance }) {
  const navigation = useAppNavigation();
  const { side, balanceLabel } = getPartySide(party);
  const hasOverdue = !isZero(balance.overdue);
  return (
    <CardGrid minItemWidth={150}>
      <KpiTile
        label={isNegative(balance.total) ? 'Balance, in credit' : balanceLabel}
        value={formatMoney(balance.total, balance.currency)}
        caption={formatCount(balance.openCount, 'open item')}
        onPress={() => navigation.push('PartyStatement', { id: party.id })}
      />
      <KpiTile
        label="Overdue"
        value={formatMoney(balance.overdue, balance.currency)}
        caption={hasOverdue ? 'See the aging' : 'Nothing is late'}
        color={hasOverdue ? 'purple' : 'green'}
        onPress={hasOverdue ? () => navigation.push('Aging', { side, partyId: party.id }) : undefined}
      />
    </CardGrid>
  );
}

export function OpenDocumentsSection({ party, account: { openDocuments, balance } }: AccountSectionProps) {
  const navigation = useAppNavigation();
  const { openDocumentsTitle, listRoute, documentRoute } = getPartySide(party);
  if (openDocuments.length === 0) {
    return null;
  }
  const isCut = openDocuments.length < balance.openCount;
  return (
    <Section
      title={isCut ? `${openDocumentsTitle}, first ${openDocuments.length}` : openDocumentsTitle}
      icon="file-document-outline"
      action={{ label: 'See all', onPress: () => navigation.push(listRoute, { partyId: party.id }) }}
    >
      <Card isPadded={false}>
        {openDocuments.map(({ id, label, kind, date, dueDate, daysOverdue, amount, currency }) => (
          <ListRow
            key={id}
            title={label}
            facts={[kind === 'standard' ? `Due ${formatDate(dueDate)}` : formatDate(date)]}
            amount={<Amount value={amount} currency={currency} showsSymbol />}
            badge={daysOverdue ? <Badge tone="danger" label={`${formatCount(daysOverdue, 'day')} overdue`} /> : null}
            onPress={() => navigation.push(documentRoute, { id })}
          />
        ))}
      </Card>
    </Section>
  );
}

export function ActivitySection({ party, account: { activity } }: AccountSectionProps) {
  const navigation = useAppNavigation();
  const openRecord = ({ paymentId, documentId }: PartyActivity) =>
    paymentId
      ? navigation.push('Payment', { id: paymentId })
      : navigation.push(getPartySide(party).documentRoute, { id: documentId });
  const openStatement = () => navigation.push('PartyStatement', { id: party.id });
  return (
    <Section
      title="Recent activity"
      icon="swap-vertical"
      action={activity.length > 0 && { label: 'Statement', onPress: openStatement }}
    >
      <Card isPadded={false}>
        {activity.length === 0 && (
          <EmptyState
            isCompact
            icon="swap-vertical"
            title="No activity yet"
            message="Posted documents and payments appear here."
          />
        )}
        {activity.map(change => (
          <ListRow
            key={change.entryId}
            title={change.label}
            facts={[formatDate(change.date)]}
            amount={<Amount value={change.amount} currency={change.currency} color="text" showsSymbol />}
            onPress={() => openRecord(change)}
          />
        ))}
      </Card>
    </Section>
  );
}
