import type { Document } from '../../../api/generated/api.schemas';
import { Badge, Banner, RecordSummary } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatRate } from '../../../utils/money';
import { getStatusBadge, isPosted } from '../documentDisplay';
import { DOCUMENT_SIDES } from '../documentSides';
import { DuplicateBanner } from '../DuplicateBanner';
import { ApprovalBanner } from './ApprovalBanner';

export function DocumentOverview({ document }: { document: Document }) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { currency: baseCurrency } = useEntityScope(document.entityId);
  const { referenceLabel, routes } = DOCUMENT_SIDES[document.side];
  const { currency, original, entryId, fxRateDate, possibleDuplicate, purchaseRequest, approval } = document;
  const isStandard = document.kind === 'standard';
  return (
    <RecordSummary
      figure={formatMoney(document.total, currency)}
      title={document.party.name}
      badge={<Badge {...getStatusBadge(document)} />}
      facts={[
        isPosted(document) && {
          label: isStandard ? 'Balance due' : 'Left to use',
          value: formatMoney(document.balance, currency),
        },
        { label: 'Date', value: formatDate(document.date) },
        isStandard && { label: 'Due date', value: formatDate(document.dueDate) },
        { label: referenceLabel, value: document.reference },
        { label: isStandard ? 'Shipped from' : 'Returned to', value: document.warehouse?.name },
        original && {
          label: 'Corrects',
          value: original.name,
          onPress: () => navigation.push(routes.detail, { id: original.id }),
        },
        purchaseRequest && {
          label: 'Purchase request',
          value: purchaseRequest.name,
          onPress: canOpenRoute('SpendRequest')
            ? () => navigation.push('SpendRequest', { id: purchaseRequest.id })
            : undefined,
        },
        currency !== baseCurrency && {
          label: `In ${baseCurrency}`,
          value: `${formatMoney(document.baseTotal, baseCurrency)} at ${formatRate(document.fxRate)}`,
        },
        entryId && canOpenRoute('JournalEntry')
          ? {
              label: 'Journal entry',
              value: 'Open entry',
              onPress: () => navigation.push('JournalEntry', { id: entryId }),
            }
          : null,
      ]}
    >
      {document.status === 'void' && (
        <Banner isInset tone="neutral" message="Its entry was reversed, and nothing is owed on it." />
      )}
      {fxRateDate && fxRateDate < document.date ? (
        <Banner isInset tone="warning" message={`Prior rate, from ${formatDate(fxRateDate)}, as this date had none.`} />
      ) : null}
      {approval && document.status !== 'void' && <ApprovalBanner approval={approval} />}
      {possibleDuplicate && <DuplicateBanner isInset duplicate={possibleDuplicate} />}
    </RecordSummary>
  );
}
