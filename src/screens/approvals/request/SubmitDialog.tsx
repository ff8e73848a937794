import { useQuery } from '@tanstack/react-query';
import type { SpendRequest } from '../../../api/generated/api.schemas';
import { previewSpendRequest, submitSpendRequest } from '../../../api/generated/spend';
import { NOT_PERSISTED } from '../../../api/queryClient';
import { Banner, Card, ConfirmDialog, ListSkeleton, QueryBoundary, showSuccess } from '../../../components';
import { ApprovalPath } from '../../../components/spend';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney } from '../../../utils/money';
import { getRequestValues, toRequestBody } from '../../spend/editor/requestForm';

function RoutePreview({ request }: { request: SpendRequest }) {
  const { orgId } = useOrganization();
  const body = toRequestBody(getRequestValues(request), request.entityId);
  const query = useQuery({
    ...NOT_PERSISTED,
    queryKey: ['route-preview', orgId, body],
    queryFn: ({ signal }) => previewSpendRequest(orgId, body, undefined, signal),
    staleTime: 'static',
  });
  return (
    <Card>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
        {preview => (
          <>
            <ApprovalPath request={preview} isPreview />
            {preview.approval?.blockedMessage ? (
              <Banner isInset tone="warning" message={preview.approval.blockedMessage} />
            ) : null}
          </>
        )}
      </QueryBoundary>
    </Card>
  );
}

/** Shows the route that the request will take. It is open while mounted. */
export function SubmitDialog({ request, onClose }: { request: SpendRequest; onClose: () => void }) {
  const { id, number, amount, currency } = request;
  const { orgId } = useOrganization();
  return (
    <ConfirmDialog
      isOpen
      title={`Submit ${number}?`}
      message={`${formatMoney(
        amount,
        currency,
      )} goes for approval along this path. You can withdraw it until it is decided.`}
      confirmLabel="Submit"
      onConfirm={() => submitSpendRequest(orgId, id).then(() => showSuccess(`${number} was submitted`))}
      onClose={onClose}
    >
      <RoutePreview request={request} />
    </ConfirmDialog>
  );
}
