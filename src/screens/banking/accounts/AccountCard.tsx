import { memo } from 'react';
import { View } from 'react-native';
import type { BankAccountOverview } from '../../../api/generated/api.schemas';
import { Avatar, Badge, Button, Card, FactList, Text, Touchable, tw, type BadgeProps } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { useDisplayFormats } from '../../../utils/displayFormats';
import { formatNumber } from '../../../utils/money';
import { ACCOUNT_ICONS, formatBalance } from '../bankDisplay';
import { useAccountActions } from './useAccountActions';

function getStatusBadge({ feedStatus, unmatchedCount, hasLines }: BankAccountOverview): BadgeProps {
  if (feedStatus === 'error') {
    return { label: 'Feed error', tone: 'danger', icon: 'alert-circle-outline' };
  }
  if (unmatchedCount > 0) {
    return { label: `${formatNumber(unmatchedCount)} to match`, tone: 'warning' };
  }
  return hasLines
    ? { label: 'All matched', tone: 'success', icon: 'check' }
    : { label: 'No statements', tone: 'neutral' };
}

export const AccountCard = memo(function BankAccountCard({ account }: { account: BankAccountOverview }) {
  useDisplayFormats();
  const navigation = useAppNavigation();
  const { importAction, reconcileAction, sheet } = useAccountActions(account);
  const { id, currency, kind, statementBalance, reconciledThrough } = account;
  return (
    <Card isPadded={false}>
      <Touchable onPress={() => navigation.navigate('BankAccount', { id })} style={tw`grow gap-3 p-4`}>
        <View style={tw`flex-row items-center gap-3`}>
          <Avatar icon={ACCOUNT_ICONS[kind]} size={40} />
          <View style={tw`flex-1`}>
            <Text variant="subtitle">{account.name}</Text>
            <Text variant="secondary">{formatAccountName(account.ledgerAccount)}</Text>
          </View>
        </View>
        <View style={tw`flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1`}>
          <View>
            <Text variant="overline">Ledger balance</Text>
            <Text variant="headline">{formatBalance(account.ledgerBalance, currency, kind)}</Text>
          </View>
          <Badge {...getStatusBadge(account)} />
        </View>
        <FactList
          facts={[
            {
              label: 'Statement balance',
              value: statementBalance ? formatBalance(statementBalance, currency, kind) : 'Not stated yet',
            },
            { label: 'Reconciled through', value: reconciledThrough ? formatDate(reconciledThrough) : 'Never' },
          ]}
        />
      </Touchable>
      {importAction && reconcileAction && (
        <View role="group" aria-label={account.name} style={tw`flex-row gap-2 px-4 pb-4`}>
          <Button {...importAction} label="Import" variant="secondary" size="small" style={tw`flex-1`} />
          <Button {...reconcileAction} size="small" style={tw`flex-1`} />
        </View>
      )}
      {sheet}
    </Card>
  );
});
