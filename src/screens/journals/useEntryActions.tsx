import { useState } from 'react';
import type { JournalAction, JournalEntry } from '../../api/generated/api.schemas';
import { deleteJournalEntry, postJournalEntry, useDuplicateJournalEntry } from '../../api/generated/journals';
import { ConfirmDialog, showErrorToast, showSuccess, showToast, type ActionList } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { isDateClosed } from '../../utils/periods';
import { assessBalance } from './entryBalance';
import { formatReversalDate } from './entryDisplay';
import { sumBaseAmounts } from './EntryLines';
import { RepeatEntrySheet } from './RepeatEntrySheet';
import { VoidEntrySheet } from './VoidEntrySheet';

type EntryDialog = 'post' | 'void' | 'delete' | 'repeat';

interface EntryDialogsProps {
  entry: JournalEntry;
  dialog: EntryDialog | undefined;
  onClose: () => void;
  onDeleted: () => void;
}

function EntryDialogs({ entry, dialog, onClose, onDeleted }: EntryDialogsProps) {
  const { orgId } = useOrganization();
  const total = formatMoney(entry.total, entry.currency);
  const roundingMessage = assessBalance(sumBaseAmounts(entry), entry.currency).message ?? '';
  const effect = entry.autoReverse
    ? `It reverses on ${formatReversalDate(entry.date)}.`
    : 'A posted entry can be voided, but not edited.';

  async function postDraft() {
    const { label } = await postJournalEntry(orgId, entry.id, { version: entry.version });
    showSuccess(`${label} posted`);
  }

  async function deleteDraft() {
    await deleteJournalEntry(orgId, entry.id);
    showToast('The draft was deleted.');
    onDeleted();
  }

  return (
    <>
      <ConfirmDialog
        isOpen={dialog === 'post'}
        title="Post this entry?"
        message={`${total} goes into the books on ${formatDate(entry.date)}. ${effect} ${roundingMessage}`}
        confirmLabel="Post entry"
        onConfirm={postDraft}
        onClose={onClose}
      />
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        title="Delete this draft?"
        message="The draft and its attachments are removed. This can't be undone."
        confirmLabel="Delete draft"
        variant="danger"
        onConfirm={deleteDraft}
        onClose={onClose}
      />
      {dialog === 'repeat' && <RepeatEntrySheet entry={entry} onClose={onClose} />}
      {dialog === 'void' && <VoidEntrySheet entry={entry} onClose={onClose} />}
    </>
  );
}

/** The actions that the server allows on `entry`, and the dialogs to render beside them. */
export function useEntryActions(entry: JournalEntry | undefined, onDeleted: () => void) {
  const { orgId, entity } = useEntityScope(entry?.entityId);
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<EntryDialog>();
  const duplication = useDuplicateJournalEntry({
    mutation: {
      onSuccess: (copy, { data }) => {
        showToast(
          data.swapSides ? 'Post this draft to offset the accrual.' : 'A copy was saved as a draft, dated today.',
        );
        navigation.push('JournalEntry', { id: copy.id });
      },
      onError: error => showErrorToast(error),
    },
  });
  if (!entry) {
    return { pinnedActions: [], menuActions: [], dialogs: null };
  }
  const { id, status } = entry;
  const allows = (action: JournalAction) => entry.allowedActions.includes(action);
  const openDialog = (name: EntryDialog) => ({ needsConnection: true, onPress: () => setDialog(name) });
  const { isPostable, message } = assessBalance(sumBaseAmounts(entry), entry.currency);
  const duplicateAction = allows('duplicate') && {
    label: 'Duplicate',
    icon: 'content-copy' as const,
    variant: 'secondary' as const,
    needsConnection: true,
    isBusy: duplication.isPending,
    onPress: () => duplication.mutate({ orgId, id, data: {} }),
  };
  const isOpenAccrual =
    entry.autoReverse && status === 'posted' && entity !== null && !isDateClosed(entry.date, entity);
  const pinnedActions: ActionList = [
    isOpenAccrual &&
      allows('duplicate') && {
        label: 'Offset accrual',
        variant: 'dangerOutline',
        needsConnection: true,
        isBusy: duplication.isPending,
        onPress: () => duplication.mutate({ orgId, id, data: { date: entry.date, swapSides: true } }),
      },
    allows('void') && { label: 'Void', variant: 'dangerOutline', ...openDialog('void') },
    status !== 'draft' && duplicateAction,
    allows('edit') && {
      label: 'Edit',
      variant: 'secondary',
      onPress: () => navigation.push('EditJournalEntry', { id }),
    },
    allows('post') && { label: 'Post', disabledReason: isPostable ? undefined : message, ...openDialog('post') },
  ];
  const menuActions: ActionList = [
    status === 'draft' && duplicateAction,
    allows('repeat') && { label: 'Repeat', icon: 'repeat', ...openDialog('repeat') },
    allows('delete') && {
      label: 'Delete draft',
      icon: 'trash-can-outline',
      variant: 'danger',
      ...openDialog('delete'),
    },
  ];
  const dialogs = <EntryDialogs {...{ entry, dialog, onDeleted }} onClose={() => setDialog(undefined)} />;
  return { pinnedActions, menuActions, dialogs };
}
