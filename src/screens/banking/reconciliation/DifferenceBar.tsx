import { View } from 'react-native';
import type { Reconciliation } from '../../../api/generated/api.schemas';
import { ActionBar, Icon, Text, TotalBar, tw } from '../../../components';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatAmount, formatMoney, isZero } from '../../../utils/money';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="overline" color="onPrimarySecondary">
        {label}
      </Text>
      <Text variant="title" color="onPrimary">
        {value}
      </Text>
    </View>
  );
}

/** The live difference with what makes it up, and Finish. */
export function DifferenceBar({ reconciliation, onFinish }: { reconciliation: Reconciliation; onFinish: () => void }) {
  const isWide = useIsWide();
  const { currency, difference, allowedActions } = reconciliation;
  const isBalanced = isZero(difference);
  const breakdown = [
    { label: 'Statement balance', value: formatMoney(reconciliation.statementBalance, currency) },
    { label: 'Less last reconciled', value: formatMoney(reconciliation.previousBalance, currency) },
    { label: 'Less cleared since', value: formatMoney(reconciliation.clearedAmount, currency) },
  ];
  const differenceText = formatMoney(difference, currency);
  const differenceFigure = (
    <View role="status" aria-label={`Difference ${differenceText}`} style={tw`flex-row items-center gap-2`}>
      <Icon name={isBalanced ? 'check-circle' : 'scale-unbalanced'} color={isBalanced ? 'onPrimary' : 'accent'} />
      <Text variant={isWide ? 'headline' : 'title'} color={isBalanced ? 'onPrimary' : 'accent'}>
        {differenceText}
      </Text>
    </View>
  );
  return (
    <>
      {isWide ? (
        <View style={tw`flex-row flex-wrap items-center gap-x-10 gap-y-2 bg-primary px-6 py-2.5`}>
          {breakdown.map(figure => (
            <Figure key={figure.label} {...figure} />
          ))}
          <View style={tw`grow flex-row items-center justify-end gap-4`}>
            <Text variant="overline" color="onPrimarySecondary">
              Difference
            </Text>
            {differenceFigure}
          </View>
        </View>
      ) : (
        <TotalBar label="Difference" value={differenceFigure} breakdown={breakdown} />
      )}
      <ActionBar
        actions={[
          allowedActions.includes('edit') && {
            label: 'Finish',
            variant: 'success',
            needsConnection: true,
            disabledReason: allowedActions.includes('finish')
              ? undefined
              : `The difference must be ${formatAmount('0', currency)} to finish`,
            onPress: onFinish,
          },
        ]}
      />
    </>
  );
}
