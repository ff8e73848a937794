import { StackActions } from '@react-navigation/native';
import { View } from 'react-native';
import type { ImportKindDescription, ImportResult } from '../../api/generated/api.schemas';
import { Button, ScrollBody, SuccessAnimation, Text, tw } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatRecordCount } from './kinds';
import type { ImportFlow } from './useImportFlow';
import { useOpenImportedRecords } from './useOpenImportedRecords';

interface DoneStepProps {
  kind: ImportKindDescription;
  flow: ImportFlow;
  result: ImportResult;
  entityId: string | undefined;
  bankAccountId: string | undefined;
}

export function DoneStep({
  kind,
  flow,
  result: { importedCount, skippedCount },
  entityId,
  bankAccountId,
}: DoneStepProps) {
  const navigation = useAppNavigation();
  const openRecords = useOpenImportedRecords()(kind.kind, entityId);
  const skippedText = skippedCount > 0 ? ` ${formatRecordCount(skippedCount, kind)} skipped.` : '';
  return (
    <ScrollBody>
      <View style={tw`grow items-center justify-center gap-2 py-6`}>
        <SuccessAnimation />
        <Text role="heading" aria-level={2} aria-live="polite" variant="headline" align="center">
          {`${formatRecordCount(importedCount, kind)} imported`}
        </Text>
        <Text color="textSecondary" align="center" style={tw`max-w-96`}>
          {`From ${flow.file?.name}.${skippedText}`}
        </Text>
        <View style={tw`mt-4 w-full max-w-72 gap-2`}>
          {bankAccountId ? (
            <Button
              label="Match the lines"
              onPress={() => navigation.dispatch(StackActions.popTo('BankAccount', { id: bankAccountId }))}
            />
          ) : (
            openRecords && <Button label={`View ${kind.title.toLowerCase()}`} onPress={openRecords} />
          )}
          <Button label="Import another file" variant="secondary" onPress={flow.restart} />
          <Button label="Done" variant="text" onPress={() => navigation.goBack()} />
        </View>
      </View>
    </ScrollBody>
  );
}
