import { useState } from 'react';
import type { FxRate } from '../../api/generated/api.schemas';
import { deleteRate } from '../../api/generated/currencies';
import { ConfirmDialog, HistorySheet, showToast, type ActionList } from '../../components';
import { RateSheet } from '../../components/records';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';

/** The menu of a stored rate, and the dialogs to render beside it. */
export function useRateRowActions() {
  const { orgId } = useOrganization();
  const [rateToCorrect, setRateToCorrect] = useState<FxRate>();
  const [rateToDelete, setRateToDelete] = useState<FxRate>();
  const [historyRate, setHistoryRate] = useState<FxRate>();
  const canEdit = useHasPermission('currencies.edit');

  function getRateActions(rate: FxRate): ActionList {
    const state = {
      needsConnection: true,
      disabledReason: rate.isFrozen ? 'A closed month uses this rate.' : undefined,
    };
    return [
      ((rate.isFrozen && canEdit) || rate.allowedActions.includes('edit')) && {
        ...state,
        label: 'Correct rate',
        icon: 'pencil-outline',
        onPress: () => setRateToCorrect(rate),
      },
      { label: 'History', icon: 'history', onPress: () => setHistoryRate(rate) },
      rate.allowedActions.includes('delete') && {
        ...state,
        label: 'Delete rate',
        icon: 'trash-can-outline',
        variant: 'danger',
        onPress: () => setRateToDelete(rate),
      },
    ];
  }

  const dialogs = (
    <>
      {rateToCorrect && <RateSheet initialValues={rateToCorrect} onClose={() => setRateToCorrect(undefined)} />}
      {historyRate && (
        <HistorySheet
          isOpen
          record={{ type: 'fx_rate', id: historyRate.id }}
          subtitle={formatDate(historyRate.date)}
          onClose={() => setHistoryRate(undefined)}
        />
      )}
      {rateToDelete && (
        <ConfirmDialog
          isOpen
          title={`Delete the rate of ${formatDate(rateToDelete.date)}?`}
          message="This date then uses its other rate, or else the prior one. Posted entries keep their rates."
          confirmLabel="Delete rate"
          variant="danger"
          onConfirm={() => deleteRate(orgId, rateToDelete.id).then(() => showToast('The rate was deleted.'))}
          onClose={() => setRateToDelete(undefined)}
        />
      )}
    </>
  );
  return { getRateActions, dialogs };
}
