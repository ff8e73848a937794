import { StackActions } from '@react-navigation/native';
import type { CloseCheck, CloseCheckRecord, Period } from '../../../api/generated/api.schemas';
import type { Action } from '../../../components';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import type { DateRange } from '../../../utils/dates';
import { getMonthRange } from '../../../utils/periods';
import type { RecordLink } from '../../audit/recordLinks';

type Scope = DateRange & Pick<Period, 'entityId' | 'month'>;

function findRecordLink({ kind, id }: CloseCheckRecord, { entityId, from, to }: Scope): RecordLink | undefined {
  switch (kind) {
    case 'journal_entry':
      return { name: 'JournalEntry', params: { id } };
    case 'recurring_journal':
      return { name: 'RecurringJournals', params: undefined };
    case 'invoice':
      return { name: 'Invoice', params: { id } };
    case 'bill':
      return { name: 'Bill', params: { id } };
    case 'spend_request':
      return { name: 'SpendRequest', params: { id } };
    case 'bank_account':
      return { name: 'BankAccount', params: { id } };
    case 'account':
      return { name: 'AccountLedger', params: { accountId: id, entityId, from, to } };
    case 'intercompany_pair':
      return { name: 'IntercompanyMatching', params: { entityId, to } };
    case 'fixed_asset':
      return { name: 'FixedAsset', params: { id } };
    case 'audit_chain':
      return { name: 'AuditTrail', params: undefined };
    case 'summary':
      return undefined;
  }
}

function findFixLink(
  { key, records }: CloseCheck,
  { entityId, month, to }: Scope,
): (RecordLink & { label: string }) | undefined {
  switch (key) {
    case 'approvals':
      return {
        label: 'Open pending requests',
        name: 'Spend',
        params: { view: 'all', status: 'submitted', entityId, to },
      };
    case 'revaluation':
      return { label: 'Revalue', name: 'Revaluation', params: { entityId, month } };
    case 'depreciation':
      return records.some(({ kind }) => kind === 'fixed_asset')
        ? { label: 'Run depreciation', name: 'RunDepreciation', params: { entityId, month } }
        : { label: 'Open the register', name: 'FixedAssetRegister', params: { to } };
    case 'suspense':
      return { label: 'New journal entry', name: 'NewJournalEntry', params: { entityId } };
    default:
      return undefined;
  }
}

/** Where a failed check and its records lead. A screen that the member cannot open gives undefined. */
export function useCheckLinks({ entityId, month }: Period) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const scope = { entityId, month, ...getMonthRange(month) };
  const createHandler = (link: RecordLink | undefined) =>
    link && canOpenRoute(link.name) ? () => navigation.dispatch(StackActions.push(link.name, link.params)) : undefined;

  function findFixAction(check: CloseCheck): Action | undefined {
    const link = findFixLink(check, scope);
    const onPress = createHandler(link);
    return link && onPress && { label: link.label, onPress };
  }

  return {
    findFixAction,
    findRecordHandler: (record: CloseCheckRecord) => createHandler(findRecordLink(record, scope)),
  };
}
