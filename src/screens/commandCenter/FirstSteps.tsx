import type { CommandCenter } from '../../api/generated/api.schemas';
import { Card, EmptyState, Section, Text } from '../../components';
import type { RouteName } from '../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { LinkCardGrid, type LinkCardProps } from '../reports/ReportGroupSection';

function useSteps(): LinkCardProps[] {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const steps: (LinkCardProps & { route: RouteName })[] = [
    {
      label: 'Create first invoice',
      description: 'Bill a customer and get paid',
      icon: 'file-document-outline',
      route: 'NewInvoice',
      onPress: () => navigation.push('NewInvoice'),
    },
    {
      label: 'Import your books',
      description: 'Accounts and entries from CSV or Excel',
      icon: 'file-import-outline',
      route: 'Imports',
      onPress: () => navigation.push('Imports'),
    },
    {
      label: 'Create first journal entry',
      description: 'Start with your opening balances',
      icon: 'notebook-outline',
      route: 'NewJournalEntry',
      onPress: () => navigation.push('NewJournalEntry'),
    },
    {
      label: 'Add another entity',
      description: 'See the whole group consolidated',
      icon: 'domain',
      route: 'NewEntity',
      onPress: () => navigation.push('NewEntity'),
    },
  ];
  return steps.filter(step => canOpenRoute(step.route));
}

/** What to do next, until the first entry is posted. */
export function FirstSteps({ figures }: { figures: CommandCenter }) {
  const steps = useSteps();
  if (figures.hasEntries) {
    return null;
  }
  const message = 'Figures and trends appear here as soon as the first entry is posted.';
  if (steps.length === 0) {
    return (
      <Card>
        <EmptyState isCompact icon="chart-line" title="The books are empty" message={message} />
      </Card>
    );
  }
  return (
    <Section title="Get your books started" icon="flag-outline">
      <Text color="textSecondary">{message}</Text>
      <LinkCardGrid links={steps} />
    </Section>
  );
}
