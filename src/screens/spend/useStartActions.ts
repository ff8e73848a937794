import type { IconName } from '../../components';
import { ALLOWANCE_KINDS, SPEND_TYPES } from '../../components/spend';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export interface StartAction {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

/** The ways to start a request. None needs a connection. */
export function useStartActions(): { scanAction: StartAction; formActions: StartAction[] } {
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const createAction = (type: string, label: string, icon: IconName, description: string): StartAction => ({
    label,
    icon,
    description,
    onPress: () => chooseEntity(({ id }) => navigation.navigate('NewSpendRequest', { type, entityId: id })),
  });
  return {
    scanAction: createAction('receipt', 'Scan receipt', 'camera-outline', 'We fill in the vendor, date and total'),
    formActions: [
      createAction('expense', 'Expense', SPEND_TYPES.expense.icon, 'The company paid'),
      createAction('reimbursement', 'Reimbursement', SPEND_TYPES.reimbursement.icon, 'You used your own money'),
      createAction('mileage', 'Mileage', ALLOWANCE_KINDS.mileage.icon, 'You drove your own car'),
      createAction('per_diem', 'Per diem', ALLOWANCE_KINDS.per_diem.icon, 'Days away on business'),
      createAction('purchase', 'Purchase request', SPEND_TYPES.purchase.icon, 'Ask before you buy'),
    ],
  };
}
