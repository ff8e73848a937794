import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import type { CloseCheck } from '../../../api/generated/api.schemas';
import { rebuildLedgerSummaries, verifyLedger } from '../../../api/generated/periods';
import { Card, ConfirmDialog, Section, showErrorToast, showToast, tw, type Action } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { CheckRow } from './CheckRow';
import type { ChecklistProps } from './PeriodSummary';
import { useCheckLinks } from './useCheckLinks';

function isIntegrityCheck({ key }: CloseCheck): boolean {
  return key === 'summaries' || key === 'audit_chain';
}

export function CheckSections({ period, readiness }: ChecklistProps) {
  const { orgId } = useOrganization();
  const { entityId } = period;
  const { findFixAction, findRecordHandler } = useCheckLinks(period);
  const canRebuild = useHasPermission('periods.close');
  const rebuildDialog = useDisclosure();
  const verification = useMutation({
    mutationFn: () => verifyLedger(orgId, { entityId }),
    onSuccess: () => showToast('Verification finished.'),
    onError: error => showErrorToast(error),
  });
  const verifyAction = !readiness.isAsClosed && {
    label: verification.isPending ? 'Verifying…' : 'Verify now',
    icon: 'refresh' as const,
    onPress: () => verification.isPending || verification.mutate(),
  };

  function findAction(check: CloseCheck): Action | undefined {
    if (check.status !== 'failed' || period.status === 'closed') {
      return undefined;
    }
    if (check.key === 'summaries') {
      return canRebuild
        ? { label: 'Rebuild summaries', needsConnection: true, onPress: rebuildDialog.open }
        : undefined;
    }
    return findFixAction(check);
  }

  async function rebuildSummaries() {
    await rebuildLedgerSummaries(orgId, { entityId });
    showToast('The summaries were rebuilt.');
  }

  const renderChecks = (isIncluded: (check: CloseCheck) => boolean) => (
    <Card isPadded={false}>
      {/* The negative margin hides the last row's divider. */}
      <View style={tw`-mb-px`}>
        {readiness.checks.filter(isIncluded).map(check => (
          <CheckRow key={check.key} check={check} action={findAction(check)} findRecordHandler={findRecordHandler} />
        ))}
      </View>
    </Card>
  );
  return (
    <>
      <Section title="Required to close" icon="format-list-checks">
        {renderChecks(check => check.isRequired)}
      </Section>
      <Section title="Book health" icon="scale-balance">
        {renderChecks(check => !check.isRequired && !isIntegrityCheck(check))}
      </Section>
      <Section title="Integrity" icon="shield-check-outline" action={verifyAction}>
        {renderChecks(isIntegrityCheck)}
      </Section>
      <ConfirmDialog
        {...rebuildDialog.props}
        title="Rebuild the summaries?"
        message="Every month's totals are added up again from the posted lines, so reported figures may change. Nothing can be posted meanwhile."
        confirmLabel="Rebuild"
        onConfirm={rebuildSummaries}
      />
    </>
  );
}
