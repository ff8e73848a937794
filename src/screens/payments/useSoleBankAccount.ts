import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getPickerQuery, type PickerSource } from '../../components';
import type { RecordOption } from '../../components/records';

/** Calls `chooseAccount` once `source` has loaded with exactly one account, so that a form can start with it. */
export function useSoleBankAccount(source: PickerSource<RecordOption>, chooseAccount: (account: RecordOption) => void) {
  const accounts = useQuery(getPickerQuery(useQueryClient(), source)).data;
  const soleAccount = accounts?.length === 1 ? accounts[0] : undefined;
  const reportAccount = useEffectEvent(chooseAccount);
  useEffect(() => {
    if (soleAccount) {
      reportAccount(soleAccount);
    }
  }, [soleAccount]);
}
