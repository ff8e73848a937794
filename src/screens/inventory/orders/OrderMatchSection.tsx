import Big from 'big.js';
import { View } from 'react-native';
import type { MatchTolerance, OrderMatchLine } from '../../../api/generated/api.schemas';
import { useGetBillMatch } from '../../../api/generated/orders';
import { Badge, BadgeRow, Card, Divider, ListSkeleton, QueryBoundary, Section, Text, tw } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { calculatePercent, formatNumber, formatPercent, isZero } from '../../../utils/money';
import { formatUnitPrice } from '../inventoryDisplay';
import { useRecordLink } from '../useRecordLink';

function MatchFigure({ label, value, isFlagged }: { label: string; value: string; isFlagged?: boolean }) {
  return (
    <View style={tw`grow basis-20`}>
      <Text variant="overline">{label}</Text>
      <Text weight={isFlagged ? 'bold' : 'regular'} color={isFlagged ? 'danger' : 'text'}>
        {value}
      </Text>
    </View>
  );
}

function describePriceDifference({ billedPrice, orderPrice }: OrderMatchLine): string {
  const difference = Big(billedPrice).minus(orderPrice);
  const percent = calculatePercent(difference.abs(), orderPrice);
  return `Price ${percent ? `${formatPercent(percent)} ` : ''}${difference.gt(0) ? 'above' : 'below'} the order`;
}

function MatchLine({ line, currency }: { line: OrderMatchLine; currency: string }) {
  const { hasPriceDifference, hasQuantityDifference, previouslyBilledQty } = line;
  const excess = Big(line.billedQty).plus(previouslyBilledQty).minus(line.receivedQty);
  const formatPricing = (quantity: string, price: string) =>
    `${formatNumber(quantity)} × ${formatUnitPrice(price, currency)}`;
  return (
    <View style={tw`gap-2`}>
      <Text variant="subtitle">{line.description}</Text>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <MatchFigure label="Ordered" value={formatPricing(line.orderedQty, line.orderPrice)} />
        <MatchFigure
          label="Received"
          value={`${formatNumber(line.receivedQty)}${
            isZero(previouslyBilledQty) ? '' : ` (${formatNumber(previouslyBilledQty)} on other bills)`
          }`}
        />
        <MatchFigure
          label="Billed"
          value={formatPricing(line.billedQty, line.billedPrice)}
          isFlagged={hasPriceDifference || hasQuantityDifference}
        />
      </View>
      <BadgeRow>
        {hasQuantityDifference && (
          <Badge tone="danger" icon="alert-outline" label={`${formatNumber(excess)} more than received`} />
        )}
        {hasPriceDifference && <Badge tone="danger" icon="alert-outline" label={describePriceDifference(line)} />}
        {!hasPriceDifference && !hasQuantityDifference && <Badge tone="success" icon="check" label="Matches" />}
      </BadgeRow>
    </View>
  );
}

function describeTolerance({ pricePercent, quantityPercent }: MatchTolerance): string {
  return `The tolerance is ${formatNumber(pricePercent)}% on price and ${formatNumber(
    quantityPercent,
  )}% on quantity. Posting adds any difference to the cost of the goods.`;
}

/** A bill's lines beside what was ordered and received. */
export function OrderMatchSection({ billId, currency }: { billId: string; currency: string }) {
  const query = useGetBillMatch(useOrganization().orgId, billId);
  const order = query.data?.lines[0]?.order;
  const openOrder = useRecordLink()('PurchaseOrder', order?.id);
  return (
    <Section
      title="Three-way match"
      icon="compare-horizontal"
      action={order && openOrder && { label: order.name, onPress: openOrder }}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />} isCompact>
        {({ lines, tolerance }) => (
          <Card>
            {lines.map((line, index) => (
              <View key={index} style={tw`gap-3 pb-1`}>
                <MatchLine line={line} currency={currency} />
                <Divider />
              </View>
            ))}
            <Text variant="secondary">{describeTolerance(tolerance)}</Text>
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}
