import { useState } from 'react';
import { View } from 'react-native';
import type { ImportKindDescription } from '../../api/generated/api.schemas';
import { useGetBankOverview } from '../../api/generated/banking';
import { useListImportKinds } from '../../api/generated/imports';
import { Banner, EmptyState, QueryBoundary, Screen, ScrollBody, tw } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { ActivityView } from './ActivityView';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProblemsStep } from './ProblemsStep';
import { QuestionsStep } from './QuestionsStep';
import { StepIndicator } from './StepIndicator';
import { useImportFlow } from './useImportFlow';

function useBankAccountOption(id: string | undefined) {
  const { data } = useGetBankOverview(useOrganization().orgId, id ?? '', { query: { enabled: Boolean(id) } });
  return id ? { value: id, label: data?.name ?? 'Bank account' } : null;
}

interface ImportStepsProps {
  kind: ImportKindDescription;
  initialEntityId?: string;
  initialBankAccountId?: string;
}

function ImportSteps({ kind, initialEntityId, initialBankAccountId }: ImportStepsProps) {
  const { entities, organizationName } = useOrganization();
  const scope = useEntityScope(initialEntityId);
  // Held in state, so that the entity switcher cannot redirect a file after its preview.
  const [chosenEntityId, setChosenEntityId] = useState(entities.length === 1 ? entities[0].id : scope.entity?.id);
  const entityId = kind.isOrganizationWide ? undefined : chosenEntityId;
  const [bankAccountId, setBankAccountId] = useState(initialBankAccountId);
  const bankAccount = useBankAccountOption(bankAccountId);
  const flow = useImportFlow(kind.kind, { entity: entityId, bankAccount: bankAccountId });
  const changeEntity = (id: string) => {
    setChosenEntityId(id);
    setBankAccountId(undefined);
  };
  const { step, activity, errorMessage } = flow;
  return (
    <Screen
      title={`Import ${kind.title.toLowerCase()}`}
      subtitle={bankAccount?.label ?? entities.find(({ id }) => id === entityId)?.name ?? organizationName}
      leading="close"
      header={
        <>
          <StepIndicator stepName={step.name} />
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        </>
      }
    >
      {activity && <ActivityView activity={activity} />}
      {/* The step stays mounted during a request, so that a failure loses none of its choices. */}
      <View aria-hidden={Boolean(activity)} style={activity ? tw`hidden` : tw`flex-1`}>
        {step.name === 'file' && (
          <FileStep
            kind={kind}
            entityId={entityId}
            onChangeEntity={changeEntity}
            bankAccount={bankAccount}
            onChangeBankAccount={setBankAccountId}
            onPickFile={flow.pickFile}
          />
        )}
        {step.name === 'columns' && (
          <ColumnsStep kind={kind} flow={flow} layout={step.layout} missingMessage={step.missingMessage} />
        )}
        {step.name === 'questions' && <QuestionsStep flow={flow} questions={step.questions} />}
        {step.name === 'problems' && <ProblemsStep flow={flow} refusal={step.refusal} />}
        {step.name === 'preview' && <PreviewStep kind={kind} flow={flow} result={step.result} preview={step.preview} />}
        {step.name === 'done' && (
          <DoneStep kind={kind} flow={flow} result={step.result} {...{ entityId, bankAccountId }} />
        )}
      </View>
    </Screen>
  );
}

export default function ImportFileScreen({ route: { params } }: RouteProps<'ImportFile'>) {
  const query = useListImportKinds(useOrganization().orgId);
  const kind = query.data?.items.find(item => item.kind === params.kind);
  if (kind) {
    return (
      <ImportSteps
        key={kind.kind}
        kind={kind}
        initialEntityId={params.entityId}
        initialBankAccountId={params.bankAccountId}
      />
    );
  }
  return (
    <Screen title="Import a file" leading="close">
      <ScrollBody isNarrow>
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="lock-outline"
              tone="neutral"
              title="You can't import this"
              message="This kind of import doesn't exist, or your role doesn't include it."
            />
          )}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
