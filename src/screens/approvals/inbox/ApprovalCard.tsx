import { View } from 'react-native';
import type { SpendRequest } from '../../../api/generated/api.schemas';
import { ActionRow, Card, Checkbox, mergeClasses, Text, Touchable, tw, type Action } from '../../../components';
import { SpendTypeBadge } from '../../../components/spend';
import { useOrganization } from '../../../hooks/useOrganization';
import type { Selection } from '../../../hooks/useSelection';
import { formatRelativeDay } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { getDistinctVendorName } from '../distinctVendorName';
import { useGroupCurrency } from '../useGroupCurrency';
import { RequestBadges } from './RequestBadges';

/** "SR-0042, Client dinner", which names a request's controls. */
export function getRequestLabel({ number, description }: SpendRequest): string {
  return `${number}, ${description}`;
}

function CardContent({ request, hasCheckbox }: { request: SpendRequest; hasCheckbox: boolean }) {
  const { entities } = useOrganization();
  const groupCurrency = useGroupCurrency();
  const { currency, groupAmount, lines } = request;
  const entityName = entities.length > 1 ? entities.find(({ id }) => id === request.entityId)?.name : undefined;
  return (
    <>
      <View style={mergeClasses('flex-row flex-wrap items-center gap-x-2', hasCheckbox && 'pl-8')}>
        <SpendTypeBadge type={request.type} />
        <Text variant="secondary">{request.number}</Text>
        <Text variant="title" weight="bold" align="right" style={tw`grow`}>
          {formatMoney(request.amount, currency)}
        </Text>
      </View>
      <View>
        <View style={tw`flex-row items-start gap-3`}>
          <Text variant="subtitle" numberOfLines={2} style={tw`flex-1`}>
            {request.description}
          </Text>
          {groupAmount && currency !== groupCurrency ? (
            <Text variant="secondary">{formatMoney(groupAmount, groupCurrency)}</Text>
          ) : null}
        </View>
        <Text variant="secondary" numberOfLines={2}>
          {joinFacts([
            request.requester.name,
            getDistinctVendorName(request) ?? lines[0]?.account.name,
            lines.find(line => line.job)?.job?.name,
            formatRelativeDay(request.date),
          ])}
        </Text>
      </View>
      <RequestBadges request={request} entityName={entityName} />
    </>
  );
}

interface ApprovalCardProps {
  request: SpendRequest;
  actions: readonly Action[];
  onPress: (() => void) | undefined;
  /** Adds a checkbox. */
  selection?: Selection;
  /** Whether the request is open beside the list. */
  isOpen?: boolean;
}

export function ApprovalCard({ request, actions, onPress, selection, isOpen }: ApprovalCardProps) {
  const isChecked = selection?.keys.has(request.id) ?? false;
  const label = getRequestLabel(request);
  return (
    <Card isPadded={false} style={(isOpen || isChecked) && tw`border-primary bg-primaryTint`}>
      <Touchable onPress={() => onPress?.()} style={tw`grow gap-2 p-3`}>
        <CardContent request={request} hasCheckbox={selection !== undefined} />
      </Touchable>
      {selection && (
        // A sibling of the pressable area, because controls must not nest.
        <View style={tw`absolute left-1 top-1.5`}>
          <Checkbox
            isLabelHidden
            label={`Select ${label}`}
            value={isChecked}
            onChange={() => selection.toggleKey(request.id)}
          />
        </View>
      )}
      {actions.length > 0 && (
        <View role="group" aria-label={label} style={tw`px-3 pb-3`}>
          <ActionRow actions={actions} />
        </View>
      )}
    </Card>
  );
}
