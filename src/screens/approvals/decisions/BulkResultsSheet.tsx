import type { BulkDecisionResult, SpendRequest } from '../../../api/generated/api.schemas';
import { ActionRow, Avatar, ListRow, Sheet, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { describeOutcome } from './decisionEffects';

export interface BulkOutcome {
  requests: readonly SpendRequest[];
  results: readonly BulkDecisionResult[];
}

function describeResult({ number }: SpendRequest, { status, error }: BulkDecisionResult): string {
  if (status) {
    return `${number} was ${describeOutcome(status)}`;
  }
  const reason = error?.code === 'version_conflict' ? 'It changed after you saw it.' : error?.message;
  return `${number} was not decided. ${reason}`;
}

/** Lists refusals first. It is open while mounted. */
export function BulkResultsSheet({ requests, results, onClose }: BulkOutcome & { onClose: () => void }) {
  const refusals = results.filter(result => result.error);
  const successes = results.filter(result => !result.error);
  return (
    <Sheet
      isOpen
      title={`${successes.length} of ${results.length} decided`}
      isPadded={false}
      onClose={onClose}
      footer={<ActionRow actions={[{ label: 'Done', onPress: onClose }]} />}
    >
      {[...refusals, ...successes].map(result => {
        const request = requests.find(({ id }) => id === result.id);
        return (
          request && (
            <ListRow
              key={result.id}
              leading={
                <Avatar icon={result.error ? 'alert-outline' : 'check'} tone={result.error ? 'danger' : 'success'} />
              }
              title={request.description}
              amount={formatMoney(request.amount, request.currency)}
            >
              <Text variant="secondary" color={result.error ? 'danger' : undefined}>
                {describeResult(request, result)}
              </Text>
            </ListRow>
          )
        );
      })}
    </Sheet>
  );
}
