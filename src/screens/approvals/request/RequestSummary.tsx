import { View } from 'react-native';
import type { SpendLine, SpendRequestDetail } from '../../../api/generated/api.schemas';
import { BadgeRow, Icon, RecordSummary, Touchable, tw, type FactRowProps } from '../../../components';
import { formatAccountName } from '../../../components/records';
import { describeAllowance, SpendFlagBadges, SpendStatusBadge } from '../../../components/spend';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatRate } from '../../../utils/money';
import { RequestOrders } from '../../inventory/orders/RequestOrders';
import { RequestNotices } from './RequestNotices';

type Facts = (FactRowProps | false | null | undefined)[];

function listLineFacts(line: SpendLine, currency: string): Facts {
  return [
    { label: 'Category', value: formatAccountName(line.account) },
    { label: 'Details', value: line.description },
    { label: 'Allowance', value: line.allowance && describeAllowance(line.allowance, currency) },
    { label: 'Job', value: line.job?.name },
    { label: 'Customer', value: line.customer?.name },
    { label: 'Class', value: line.class?.name },
  ];
}

function useFacts(request: SpendRequestDetail): Facts {
  const { requester, payee, lines, currency, baseAmount, fxRate, purchaseRequest, entryId, batch } = request;
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const baseCurrency = useEntityScope(request.entityId).currency;
  const createLink = (route: 'SpendRequest' | 'JournalEntry' | 'ReimbursementBatch' | 'Bill', id: string) =>
    canOpenRoute(route) ? () => navigation.push(route, { id }) : undefined;
  const conversion = baseAmount && fxRate && `${formatMoney(baseAmount, baseCurrency)} at ${formatRate(fxRate)}`;
  return [
    { label: 'Requested by', value: requester.name },
    payee?.userId !== requester.userId && { label: 'Pay to', value: payee?.name },
    { label: 'Date', value: formatDate(request.date) },
    { label: 'Vendor', value: request.vendorName },
    ...(lines.length === 1 ? listLineFacts(lines[0], currency) : []),
    { label: 'Paid with', value: request.paymentAccount?.name },
    currency !== baseCurrency && { label: `In ${baseCurrency}`, value: conversion },
    purchaseRequest && {
      label: 'Purchase request',
      value: formatAccountName(purchaseRequest),
      onPress: createLink('SpendRequest', purchaseRequest.id),
    },
    { label: 'Left to spend', value: request.committedAmount && formatMoney(request.committedAmount, baseCurrency) },
    entryId && request.postingDate
      ? {
          label: 'Journal entry',
          value: `Posted ${formatDate(request.postingDate)}`,
          onPress: createLink('JournalEntry', entryId),
        }
      : null,
    request.billId && canOpenRoute('Bill')
      ? { label: 'Bill', value: 'Open the bill', onPress: createLink('Bill', request.billId) }
      : null,
    batch && { label: 'Payment', value: batch.name, onPress: createLink('ReimbursementBatch', batch.id) },
  ];
}

function RequestFlags({ request }: { request: SpendRequestDetail }) {
  const navigation = useAppNavigation();
  return (
    <BadgeRow>
      {request.flags.map(flag => {
        const { message, relatedRequestId: id } = flag;
        const badge = <SpendFlagBadges flags={[flag]} />;
        return id ? (
          <Touchable
            key={message}
            role="link"
            hitSlop={12}
            highlight="opacity"
            onPress={() => navigation.push('SpendRequest', { id })}
            style={tw`max-w-full flex-row items-center gap-1`}
          >
            <View style={tw`shrink`}>{badge}</View>
            <Icon name="open-in-new" size={16} />
          </Touchable>
        ) : (
          <View key={message} style={tw`max-w-full`}>
            {badge}
          </View>
        );
      })}
    </BadgeRow>
  );
}

export function RequestSummary({ request }: { request: SpendRequestDetail }) {
  return (
    <RecordSummary
      figure={formatMoney(request.amount, request.currency)}
      title={request.description}
      badge={<SpendStatusBadge request={request} />}
      facts={useFacts(request)}
    >
      {request.flags.length > 0 && <RequestFlags request={request} />}
      <RequestNotices request={request} />
      <RequestOrders request={request} />
    </RecordSummary>
  );
}
