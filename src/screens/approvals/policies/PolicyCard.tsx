import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import type { ApprovalPolicy } from '../../../api/generated/api.schemas';
import {
  deleteApprovalPolicy,
  moveApprovalPolicy,
  updateApprovalPolicy,
} from '../../../api/generated/approval-policies';
import {
  Card,
  ConfirmDialog,
  Divider,
  IconButton,
  showErrorToast,
  showToast,
  Switch,
  Text,
  Touchable,
  tw,
} from '../../../components';
import { useConnectionStatus } from '../../../hooks/useConnectionStatus';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { localizeText } from '../../../utils/localizeText';
import { toPolicyInput, toPolicyValues } from './policyForm';
import { StepNumber } from './StepNumber';
import { describeStep } from './stepText';

interface PolicyCardProps {
  policy: ApprovalPolicy;
  isLast: boolean;
}

function PolicyControls({ policy, isLast, onEdit }: PolicyCardProps & { onEdit: () => void }) {
  const { id, name, position, version } = policy;
  const { orgId } = useOrganization();
  const { isOnline } = useConnectionStatus();
  const deletionDialog = useDisclosure();
  const change = useMutation({
    mutationFn: (sendChange: () => Promise<ApprovalPolicy>) => sendChange(),
    onError: error => showErrorToast(error),
  });
  const isLocked = !isOnline || change.isPending;
  const moveBy = (offset: number) =>
    change.mutate(() => moveApprovalPolicy(orgId, id, { position: position + offset }));
  const setActive = (active: boolean) =>
    change.mutate(() => updateApprovalPolicy(orgId, id, { ...toPolicyInput(toPolicyValues(policy)), active, version }));
  return (
    <View style={tw`flex-row items-center pl-3 pr-1`}>
      <Switch isLabelHidden label={`Use ${name}`} value={policy.active} isDisabled={isLocked} onChange={setActive} />
      <Text variant="secondary" style={tw`flex-1 pl-2`}>
        {policy.active ? 'In use' : 'Off'}
      </Text>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        isDisabled={isLocked || position === 1}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        isDisabled={isLocked || isLast}
        onPress={() => moveBy(1)}
      />
      <IconButton icon="pencil-outline" label={`Edit ${name}`} onPress={onEdit} />
      {policy.allowedActions.includes('delete') && (
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={`Delete ${name}`}
          onPress={deletionDialog.open}
        />
      )}
      <ConfirmDialog
        title={`Delete “${name}”?`}
        message="New requests go to the next policy that covers them, or to the default rule. Requests already submitted keep their route. This can't be undone."
        confirmLabel="Delete policy"
        variant="danger"
        onConfirm={() => deleteApprovalPolicy(orgId, id).then(() => showToast('The policy was deleted.'))}
        {...deletionDialog.props}
      />
    </View>
  );
}

export function PolicyCard({ policy, isLast }: PolicyCardProps) {
  const navigation = useAppNavigation();
  const openEditor = () => navigation.navigate('EditApprovalPolicy', { id: policy.id });
  const emphasisColor = policy.active ? 'text' : 'textSecondary';
  return (
    <Card isPadded={false}>
      <Touchable onPress={openEditor} style={tw`flex-row items-start gap-3 p-3`}>
        <StepNumber number={policy.position} isMuted={!policy.active} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="subtitle" weight="bold" color={emphasisColor} style={tw`pt-px`}>
            {policy.name}
          </Text>
          <Text color="textSecondary">
            For <Text color={emphasisColor}>{localizeText(policy.coverage)}</Text>
            {policy.steps.map((step, index) => (
              <Text key={index}>
                {index === 0 ? ', ask ' : ', then '}
                <Text weight="medium" color={policy.active ? 'primary' : 'textSecondary'}>
                  {describeStep(step)}
                </Text>
              </Text>
            ))}
            .
          </Text>
        </View>
      </Touchable>
      <Divider />
      <PolicyControls policy={policy} isLast={isLast} onEdit={openEditor} />
    </Card>
  );
}
