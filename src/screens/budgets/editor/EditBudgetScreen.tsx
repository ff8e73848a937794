import { useRef, useState } from 'react';
import { getErrorMessage, isApiError } from '../../../api/ApiError';
import type { Budget, BudgetRow } from '../../../api/generated/api.schemas';
import { useGetBudget, useUpdateBudget } from '../../../api/generated/budgets';
import {
  ActionBar,
  Banner,
  ListSkeleton,
  QueryBoundary,
  Screen,
  showToast,
  UnsavedChangesGuard,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatMonth } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { formatAccount, formatFiscalYear } from '../budgetFigures';
import { AccountEditor } from './AccountEditor';
import { findValueError, toCellChange } from './budgetDraft';
import { BudgetGrid } from './BudgetGrid';
import { ConflictBanner } from './ConflictBanner';
import { CopyActualsSheet, SpreadAmountSheet } from './FillSheets';
import { useBudgetDraft, type BudgetDraftState } from './useBudgetDraft';

interface BudgetEditorProps {
  heading: { title: string; subtitle: string };
  budget: Budget;
  accountId: string | undefined;
  onConflict: () => Promise<unknown>;
}

function findBlockingReason(budget: Budget, { editedCells, conflicts }: BudgetDraftState): string | undefined {
  for (const { row, monthIndex, value } of editedCells) {
    const error = findValueError(value, budget.currency);
    if (error) {
      return `${formatAccount(row)}, ${formatMonth(budget.months[monthIndex])}: ${error}`;
    }
  }
  return conflicts.length > 0 ? 'Compare the amounts that someone else saved first.' : undefined;
}

function useSaveBudget({ budget, onConflict }: BudgetEditorProps, state: BudgetDraftState) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const { mutateAsync, isPending } = useUpdateBudget();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSubmitting = useRef(false);
  async function saveBudget() {
    const cells = state.editedCells.map(cell => toCellChange(budget, cell));
    setErrorMessage(undefined);
    try {
      await mutateAsync({ orgId, data: { entityId: budget.entityId, year: budget.year, cells } });
    } catch (error) {
      const isConflict = isApiError(error) && error.code === 'budget_conflict';
      const fieldMessages = Object.values(isApiError(error) ? error.fieldErrors : {});
      // The refetched amounts bring up the conflict banner.
      return isConflict ? onConflict() : setErrorMessage(fieldMessages.at(0) ?? getErrorMessage(error));
    }
    isSubmitting.current = true;
    showToast('Budget saved', 'success');
    navigation.goBack();
  }
  return { saveBudget, isPending, isSubmitting, errorMessage };
}

function BudgetEditor(props: BudgetEditorProps) {
  const { heading, budget, accountId } = props;
  const isWide = useIsWide();
  const state = useBudgetDraft(budget);
  const { saveBudget, isPending, isSubmitting, errorMessage } = useSaveBudget(props, state);
  const [spreadRow, setSpreadRow] = useState<BudgetRow>();
  const copySheet = useDisclosure();
  const changeCount = state.editedCells.length;
  const saveAction = {
    label: changeCount > 0 ? `Save ${formatCount(changeCount, 'change')}` : 'Save',
    isDisabled: changeCount === 0,
    disabledReason: findBlockingReason(budget, state),
    isBusy: isPending,
    needsConnection: true,
    onPress: saveBudget,
  };
  const secondaryAction = state.undoUpdate
    ? ({ label: 'Undo', icon: 'undo', variant: 'secondary', onPress: state.undoUpdate } as const)
    : ({ label: 'Copy actuals', icon: 'content-copy', variant: 'secondary', onPress: copySheet.open } as const);
  return (
    <Screen
      {...heading}
      leading="close"
      header={
        <>
          {state.conflicts.length > 0 && <ConflictBanner budget={budget} state={state} />}
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
        </>
      }
      menuActions={[{ label: "Copy last year's actuals", icon: 'content-copy', onPress: copySheet.open }]}
      footer={<ActionBar actions={[secondaryAction, saveAction]} />}
    >
      {isWide ? (
        <BudgetGrid budget={budget} state={state} onSpread={setSpreadRow} />
      ) : (
        <AccountEditor budget={budget} state={state} initialAccountId={accountId} onSpread={setSpreadRow} />
      )}
      {spreadRow && (
        <SpreadAmountSheet
          budget={budget}
          row={spreadRow}
          onFill={state.updateCells}
          onClose={() => setSpreadRow(undefined)}
        />
      )}
      {copySheet.props.isOpen && (
        <CopyActualsSheet budget={budget} onFill={state.updateCells} onClose={copySheet.close} />
      )}
      <UnsavedChangesGuard hasChanges={changeCount > 0} isSubmitting={isSubmitting} />
    </Screen>
  );
}

export default function EditBudgetScreen({ route: { params } }: RouteProps<'EditBudget'>) {
  const { orgId, name, fiscalStartMonth } = useEntityScope(params.entityId);
  const year = Number(params.year);
  const query = useGetBudget(orgId, { entity: params.entityId, year });
  const heading = { title: `Budget ${formatFiscalYear(year, fiscalStartMonth)}`, subtitle: name };
  if (query.data) {
    return (
      <BudgetEditor heading={heading} budget={query.data} accountId={params.accountId} onConflict={query.refetch} />
    );
  }
  return (
    <Screen {...heading} leading="close">
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
