import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useProfile } from '../../../hooks/useOrganization';

/** Who paid for a receipt: the company or the member. */
type ReceiptType = 'expense' | 'reimbursement';

const getStorageKey = (userId: string) => `ledgerspan.receiptType.${userId}`;

/** A failure only loses a default, so it is ignored. */
export function storeReceiptType(userId: string, type: ReceiptType): void {
  AsyncStorage.setItem(getStorageKey(userId), type).catch(() => undefined);
}

/** The type of the user's last receipt on this device. Undefined until it has been read. */
export function useLastReceiptType(): ReceiptType | undefined {
  const userId = useProfile().id;
  const [type, setType] = useState<ReceiptType>();
  useEffect(() => {
    AsyncStorage.getItem(getStorageKey(userId))
      .catch(() => null)
      .then(value => setType(value === 'reimbursement' ? value : 'expense'));
  }, [userId]);
  return type;
}
