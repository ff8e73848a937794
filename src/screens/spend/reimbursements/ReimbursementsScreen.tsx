import { SegmentedTabs } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { BatchList } from './BatchList';
import { PayableList } from './PayableList';

const TABS = [
  { value: 'payable', label: 'To pay' },
  { value: 'payments', label: 'Payments' },
];

export default function ReimbursementsScreen({ route, navigation }: RouteProps<'Reimbursements'>) {
  const tab = route.params?.tab === 'payments' ? 'payments' : 'payable';
  const header = (
    <SegmentedTabs tabs={TABS} value={tab} onChange={value => navigation.setParams({ tab: value, open: undefined })} />
  );
  return tab === 'payable' ? (
    <PayableList header={header} />
  ) : (
    <BatchList header={header} openId={route.params?.open} onOpen={open => navigation.setParams({ open })} />
  );
}
