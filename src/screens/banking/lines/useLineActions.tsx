import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { BankLine, BankLineAction, MatchSuggestion } from '../../../api/generated/api.schemas';
import { excludeBankLine, matchBankLine, restoreBankLine, unmatchBankLine } from '../../../api/generated/bank-lines';
import { voidJournalEntry } from '../../../api/generated/journals';
import {
  ConfirmDialog,
  HistorySheet,
  showErrorToast,
  showToast,
  type Action,
  type ActionList,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getLineTitle, MATCH_KINDS } from '../bankDisplay';
import { RuleSheet } from '../rules/RuleSheet';
import { FindMatchSheet } from './FindMatchSheet';
import { TransferSheet } from './TransferSheet';

export interface LineActions {
  /** Accepts the best suggestion. */
  accept?: Action;
  find?: Action;
  categorize?: Action;
  transfer?: Action;
  /** Unmatches or restores the line. */
  release?: Action;
  others: ActionList;
}

interface OpenSheet {
  name: 'find' | 'transfer' | 'rule' | 'void' | 'history';
  line: BankLine;
}

function LineSheet({ name, line, onClose }: OpenSheet & { onClose: () => void }) {
  const { orgId } = useOrganization();
  switch (name) {
    case 'find':
      return <FindMatchSheet line={line} onClose={onClose} />;
    case 'transfer':
      return <TransferSheet line={line} onClose={onClose} />;
    case 'rule':
      return <RuleSheet entityId={line.entityId} sampleLine={line} onClose={onClose} />;
    case 'history':
      return (
        <HistorySheet
          isOpen
          record={{ type: 'bank_line', id: line.id }}
          subtitle={getLineTitle(line)}
          onClose={onClose}
        />
      );
    case 'void':
      return (
        <ConfirmDialog
          isOpen
          title={`Void ${line.matchedLines[0].entryLabel}?`}
          message="The entry is reversed, and the bank line goes back to be matched. The reversal can't be undone."
          confirmLabel="Void entry"
          variant="danger"
          onConfirm={() => voidJournalEntry(orgId, line.matchedLines[0].entryId, {})}
          onClose={onClose}
        />
      );
  }
}

/** What can be done with each bank line of a list. Render `sheet` once, outside the list, whose rows are recycled. */
export function useLineActions() {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const write = useMutation({
    mutationFn: ({ send }: { lineId: string; message: string; send: () => Promise<unknown> }) => send(),
    onSuccess: (_, { message }) => showToast(message),
    onError: showErrorToast,
  });

  function getActions(line: BankLine): LineActions {
    const { id } = line;
    const offerIfAllowed = (name: BankLineAction, action: Action) =>
      line.allowedActions.includes(name) ? action : undefined;
    const createSheetAction = (name: OpenSheet['name']) => ({ onPress: () => setOpenSheet({ name, line }) });
    const createRequestAction = (message: string, send: () => Promise<unknown>) => ({
      needsConnection: true,
      isBusy: write.isPending && write.variables.lineId === id,
      onPress: () => write.mutate({ lineId: id, message, send }),
    });
    const buildAccept = ({ kind, records, otherLines }: MatchSuggestion): Action => ({
      label: MATCH_KINDS[kind].acceptLabel,
      ...createRequestAction(MATCH_KINDS[kind].successMessage, () =>
        matchBankLine(orgId, id, {
          kind,
          recordIds: records.map(record => record.id),
          otherLineIds: otherLines.map(other => other.id),
        }),
      ),
    });
    const [best] = line.suggestions;
    // A payment of another amount needs a look at the figures first.
    const canAccept = best !== undefined && !best.reasons.includes('other_amount');
    return {
      accept: canAccept ? offerIfAllowed('match', buildAccept(best)) : undefined,
      find: offerIfAllowed('match', {
        label: canAccept ? 'Find another' : 'Find match',
        variant: 'secondary',
        ...createSheetAction('find'),
      }),
      categorize: offerIfAllowed('categorize', {
        label: 'Categorize',
        icon: 'tag-outline',
        onPress: () => navigation.navigate('CategorizeBankLine', { id }),
      }),
      transfer: offerIfAllowed('categorize', {
        label: 'Transfer',
        icon: 'bank-transfer',
        ...createSheetAction('transfer'),
      }),
      release:
        offerIfAllowed('unmatch', {
          label: 'Unmatch',
          variant: 'secondary',
          ...createRequestAction('Unmatched.', () => unmatchBankLine(orgId, id)),
        }) ??
        offerIfAllowed('restore', {
          label: 'Restore',
          variant: 'secondary',
          ...createRequestAction('Restored.', () => restoreBankLine(orgId, id)),
        }),
      others: [
        offerIfAllowed('categorize', {
          label: 'Create rule',
          icon: 'lightbulb-on-outline',
          ...createSheetAction('rule'),
        }),
        offerIfAllowed('exclude', {
          label: 'Exclude',
          icon: 'eye-off-outline',
          ...createRequestAction('Excluded.', () => excludeBankLine(orgId, id)),
        }),
        offerIfAllowed('voidEntry', {
          label: 'Void its entry',
          icon: 'arrow-u-left-top',
          ...createSheetAction('void'),
        }),
        { label: 'History', icon: 'history', ...createSheetAction('history') },
      ],
    };
  }

  return { getActions, sheet: openSheet && <LineSheet {...openSheet} onClose={() => setOpenSheet(undefined)} /> };
}
