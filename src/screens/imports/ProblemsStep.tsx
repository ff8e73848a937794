import { View } from 'react-native';
import type { ImportRefusalDetails, ImportRowError } from '../../api/generated/api.schemas';
import { Badge, Card, mergeClasses, Text, tw } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { formatNumber } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { StepLayout } from './StepLayout';
import type { ImportFlow } from './useImportFlow';

function ProblemRow({ error }: { error: ImportRowError }) {
  const isWide = useIsWide();
  return (
    <View style={mergeClasses('gap-1 border-b border-border px-4 py-3', isWide && 'flex-row items-start gap-4')}>
      <View style={mergeClasses('flex-row items-center gap-2', isWide && 'w-56')}>
        <Badge tone="danger" label={`Row ${formatNumber(error.row)}`} />
        <Text weight="medium" numberOfLines={1} style={tw`flex-1`}>
          {error.column}
        </Text>
      </View>
      <Text selectable style={isWide && tw`flex-1`}>
        {error.cause}
      </Text>
    </View>
  );
}

export function ProblemsStep({ flow, refusal }: { flow: ImportFlow; refusal: ImportRefusalDetails }) {
  const { rowErrors, rowErrorCount } = refusal;
  return (
    <StepLayout
      title={`${formatCount(rowErrorCount, 'problem')} to fix`}
      description={`Nothing was imported. Correct ${flow.file?.name} and choose it again, or go back to change its columns.`}
      actions={[
        { label: 'Back', variant: 'secondary', onPress: flow.goBack },
        { label: 'Choose file', icon: 'file-upload-outline', needsConnection: true, onPress: flow.pickFile },
      ]}
    >
      <Card isPadded={false}>
        <View style={tw`-mb-px`}>
          {rowErrors.map((error, index) => (
            <ProblemRow key={index} error={error} />
          ))}
        </View>
      </Card>
      {rowErrorCount > rowErrors.length && (
        <Text variant="secondary" align="center">
          {`These are the first ${formatNumber(rowErrors.length)}.`}
        </Text>
      )}
    </StepLayout>
  );
}
