import { useState } from 'react';
import type { Document, DocumentAction } from '../../../api/generated/api.schemas';
import type { ActionList } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOpenDocuments, type OpenDocuments } from '../useOpenDocuments';
import { ApplyCreditSheet } from './ApplyCreditSheet';
import { WriteOffSheet } from './WriteOffSheet';

/** The ways to settle `document`, and the sheets to render beside them. */
export function useSettlementActions(document: Document | undefined) {
  const navigation = useAppNavigation();
  const writeOffSheet = useDisclosure();
  const [sheetCounterparts, setSheetCounterparts] = useState<OpenDocuments>();
  const { id, side = 'sales', entityId, partyId, currency, kind } = { ...document };
  const allows = (action: DocumentAction) => document?.allowedActions.includes(action) ?? false;
  const canApply = allows('pay') || allows('apply');
  const counterpartFilter = { entity: entityId, partyId, currency, isCredit: kind === 'standard' };
  const { data: counterparts } = useOpenDocuments(side, counterpartFilter, canApply);

  const openPayment = { needsConnection: true, onPress: () => navigation.push('NewPayment', { side, docId: id }) };
  const applyAction = canApply &&
    counterparts !== undefined &&
    counterparts.documents.length > 0 && {
      label: 'Apply credit',
      needsConnection: true,
      onPress: () => setSheetCounterparts(counterparts),
    };
  const pinnedActions: ActionList = [
    allows('pay') && { label: 'Record payment', ...openPayment },
    allows('apply') && applyAction,
  ];
  const menuActions: ActionList = [
    allows('pay') && applyAction && { ...applyAction, icon: 'swap-horizontal' },
    allows('refund') && { label: 'Refund', icon: 'cash-refund', ...openPayment },
    allows('write_off') && {
      label: 'Write off',
      icon: 'cash-minus',
      needsConnection: true,
      onPress: writeOffSheet.open,
    },
  ];
  const sheets = document && (
    <>
      {writeOffSheet.isOpen && <WriteOffSheet document={document} onClose={writeOffSheet.close} />}
      {sheetCounterparts && (
        <ApplyCreditSheet
          document={document}
          counterparts={sheetCounterparts}
          onClose={() => setSheetCounterparts(undefined)}
        />
      )}
    </>
  );
  return { pinnedActions, menuActions, sheets };
}
