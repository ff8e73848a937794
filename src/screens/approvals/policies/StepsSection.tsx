import { useController, useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { ApproverOptions, Quorum } from '../../../api/generated/api.schemas';
import { useListApprovers } from '../../../api/generated/delegations';
import {
  ActionMenu,
  Button,
  FormSection,
  IconButton,
  ListSkeleton,
  MultiOptionSheet,
  QueryBoundary,
  tw,
  type ActionList,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { toApproverOption } from '../approverOptions';
import { createStep, MAX_STEP_COUNT, type PolicyValues } from './policyForm';
import { Sentence, SentenceButton, SentenceSelect, Words } from './Sentence';
import { StepNumber } from './StepNumber';
import { findStepForm, joinMemberNames, STEP_FORMS } from './stepText';

const STEP_FORM_OPTIONS = STEP_FORMS.map(({ label, description }) => ({ value: label, label, description }));

interface MembersButtonProps {
  title: string;
  approvers: ApproverOptions;
  quorum: Quorum;
  value: string[];
  onChange: (memberIds: string[]) => void;
}

function MembersButton({ approvers, quorum, ...props }: MembersButtonProps) {
  const sheet = useDisclosure();
  const current = approvers.members.map(toApproverOption);
  // They stay on offer while chosen, so that they can be unchecked.
  const former = props.value
    .filter(userId => !current.some(option => option.value === userId))
    .map(value => ({ value, label: 'a former approver', description: 'No longer able to approve' }));
  const options = [...current, ...former];
  const names = options.filter(option => props.value.includes(option.value)).map(option => option.label);
  return (
    <>
      <SentenceButton
        title={props.title}
        valueLabel={joinMemberNames(names, quorum)}
        placeholder="choose members"
        onPress={sheet.open}
      />
      <MultiOptionSheet {...props} options={options} {...sheet.props} />
    </>
  );
}

interface StepSentenceProps {
  control: Control<PolicyValues>;
  index: number;
  approvers: ApproverOptions;
  menuActions: ActionList;
}

function StepSentence({ control, index, approvers, menuActions }: StepSentenceProps) {
  const kind = useController({ control, name: `steps.${index}.kind` }).field;
  const quorum = useController({ control, name: `steps.${index}.quorum` }).field;
  const members = useController({ control, name: `steps.${index}.memberIds` });
  const role = useController({ control, name: `steps.${index}.roleId` });
  const menu = useDisclosure();
  const stepName = `Step ${index + 1}`;
  const errorField = kind.value === 'members' ? members : kind.value === 'role' ? role : undefined;

  function chooseForm(label: string) {
    const form = STEP_FORMS.find(candidate => candidate.label === label);
    kind.onChange(form?.kind);
    quorum.onChange(form?.quorum);
  }

  return (
    <Sentence
      error={errorField?.fieldState.error?.message}
      leading={
        <View style={tw`pt-1.5`}>
          <StepNumber number={index + 1} />
        </View>
      }
      trailing={
        menuActions.some(Boolean) && (
          <IconButton
            icon="dots-vertical"
            size="small"
            color="textSecondary"
            label={`${stepName} actions`}
            onPress={menu.open}
          />
        )
      }
    >
      <Words>{index === 0 ? 'Ask' : 'Then ask'}</Words>
      <SentenceSelect
        title={`${stepName} asks`}
        options={STEP_FORM_OPTIONS}
        value={findStepForm({ kind: kind.value, quorum: quorum.value }).label}
        onChange={chooseForm}
      />
      {kind.value === 'members' && (
        <MembersButton
          title={`${stepName} members`}
          approvers={approvers}
          quorum={quorum.value}
          value={members.field.value}
          onChange={members.field.onChange}
        />
      )}
      {kind.value === 'role' && (
        <SentenceSelect
          title={`${stepName} role`}
          placeholder="choose a role"
          options={approvers.roles.map(({ id, name }) => ({ value: id, label: name }))}
          value={role.field.value}
          onChange={role.field.onChange}
        />
      )}
      <ActionMenu title={stepName} actions={menuActions} {...menu.props} />
    </Sentence>
  );
}

export function StepsSection({ control }: { control: Control<PolicyValues> }) {
  const query = useListApprovers(useOrganization().orgId);
  const { fields, append, remove, move } = useFieldArray({ control, name: 'steps' });
  const listMenuActions = (index: number): ActionList => [
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => move(index, index - 1) },
    index < fields.length - 1 && { label: 'Move down', icon: 'arrow-down', onPress: () => move(index, index + 1) },
    fields.length > 1 && {
      label: 'Remove step',
      icon: 'trash-can-outline',
      variant: 'danger',
      onPress: () => remove(index),
    },
  ];
  return (
    <FormSection
      title="Who approves"
      icon="source-branch"
      description="Nobody approves their own request or fills two steps. If a step has nobody eligible, an Admin stands in."
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
        {approvers =>
          fields.map(({ id }, index) => (
            <StepSentence key={id} {...{ control, index, approvers }} menuActions={listMenuActions(index)} />
          ))
        }
      </QueryBoundary>
      {fields.length < MAX_STEP_COUNT && (
        <Button
          label="Add step"
          icon="plus"
          variant="text"
          size="small"
          onPress={() => append(createStep(), { shouldFocus: false })}
          style={tw`-ml-2 self-start`}
        />
      )}
    </FormSection>
  );
}
