import { Section, type IconName } from '../../../components';
import type { SectionName } from '../../../navigation/types';
import { navigateToSection, useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { ActionTiles } from './ActionTiles';

const SHORTCUTS: { label: string; icon: IconName; route: SectionName }[] = [
  { label: 'New invoice', icon: 'file-document-outline', route: 'NewInvoice' },
  { label: 'New bill', icon: 'clipboard-text-outline', route: 'NewBill' },
  { label: 'Pay bills', icon: 'cash-minus', route: 'PayBills' },
];

/** The daily work of Finance staff, who have no Command center. */
export function DocumentTiles() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const actions = SHORTCUTS.filter(({ route }) => canOpenRoute(route)).map(({ route, ...tile }) => ({
    ...tile,
    onPress: () => navigateToSection(navigation, route),
  }));
  return (
    actions.length > 0 && (
      <Section title="Sales and purchases" icon="book-open-outline">
        <ActionTiles actions={actions} />
      </Section>
    )
  );
}
