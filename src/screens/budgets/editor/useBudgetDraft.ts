import { useCallback, useState } from 'react';
import type { Budget } from '../../../api/generated/api.schemas';
import {
  applyUpdates,
  isConflicting,
  listEditedCells,
  resolveConflicts,
  type BudgetDraft,
  type CellUpdate,
} from './budgetDraft';

export type BudgetDraftState = ReturnType<typeof useBudgetDraft>;

export function useBudgetDraft(budget: Budget) {
  const [{ draft, undoDraft }, setState] = useState<{ draft: BudgetDraft; undoDraft?: BudgetDraft }>({ draft: {} });
  const editedCells = listEditedCells(budget, draft);
  const conflicts = editedCells.filter(isConflicting);
  const updateCell = useCallback(
    (update: CellUpdate) => setState(state => ({ draft: applyUpdates(state.draft, [update]) })),
    [],
  );
  return {
    draft,
    editedCells,
    conflicts,
    updateCell,
    /** A paste, spread or copy. It can be undone until the next edit. */
    updateCells: (updates: readonly CellUpdate[]) =>
      setState(state => ({ draft: applyUpdates(state.draft, updates), undoDraft: state.draft })),
    undoUpdate: undoDraft && (() => setState({ draft: undoDraft })),
    resolveConflicts: (keepsEdits: boolean) => setState({ draft: resolveConflicts(draft, conflicts, keepsEdits) }),
  };
}
