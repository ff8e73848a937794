import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import type { SpendDecision, SpendRequest, Verdict } from '../../../api/generated/api.schemas';
import {
  BadgeRow,
  Card,
  FieldFrame,
  FormSheet,
  FormTextField,
  OptionRow,
  Text,
  tw,
  useZodForm,
} from '../../../components';
import { SpendFlagBadges } from '../../../components/spend';
import { useIsWide } from '../../../hooks/useIsWide';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { formatCount, joinFacts } from '../../../utils/text';
import { getDistinctVendorName } from '../distinctVendorName';
import { useGroupCurrency } from '../useGroupCurrency';
import { describeEffect, MAX_COMMENT_LENGTH, VERDICTS } from './decisionEffects';

export interface PendingDecision {
  verdict: Verdict;
  /** As the approver saw them. The server refuses a request whose version has changed since. */
  requests: readonly SpendRequest[];
}

export type DecisionInput = Omit<SpendDecision, 'version'>;

const COMMENT_LABELS: Record<Verdict, string> = {
  approve: 'Comment',
  reject: 'Reason',
  request_changes: 'What should change?',
};

function createDecisionSchema(needsComment: boolean, needsLiability: boolean) {
  const comment = z.string().trim();
  return z.object({
    comment: needsComment ? comment.min(1, 'Give a reason, so that the requester knows what to do.') : comment,
    liability: z.string().refine(value => !needsLiability || value !== '', 'Choose one.'),
  });
}

type DecisionValues = z.output<ReturnType<typeof createDecisionSchema>>;

/** Who bears a rejected expense. It has no default, because one answer puts a member in debt. */
function LiabilityField({
  control,
  expenses,
}: {
  control: Control<DecisionValues>;
  expenses: readonly SpendRequest[];
}) {
  const { field, fieldState } = useController({ control, name: 'liability' });
  const label =
    expenses.length > 1 ? 'Was the company charged for the expenses?' : 'Was the company charged for the expense?';
  const debtor = expenses.length > 1 ? 'each requester' : expenses[0].requester.name;
  const options = [
    { value: 'owed', label: `Yes, ${debtor} owes it back`, description: 'It is posted to Employee receivable.' },
    { value: 'notIncurred', label: 'No, it was not incurred', description: 'Nothing is posted.' },
  ];
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={tw`overflow-hidden rounded-card border border-inputBorder`}>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            role="radio"
            icon={field.value === value ? 'radiobox-marked' : 'radiobox-blank'}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function DecisionSubject({ requests }: Pick<PendingDecision, 'requests'>) {
  const groupCurrency = useGroupCurrency();
  const [first] = requests;
  const isBulk = requests.length > 1;
  const amount = isBulk
    ? formatMoney(sumAmounts(requests.map(request => request.groupAmount)), groupCurrency)
    : formatMoney(first.amount, first.currency);
  const listWarnings = ({ number, flags }: SpendRequest) =>
    flags
      .filter(flag => flag.kind !== 'receipt_matches')
      .map(flag => (isBulk ? { ...flag, message: `${number}: ${flag.message}` } : flag));
  return (
    <Card style={tw`bg-background`}>
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="subtitle">{isBulk ? 'Total' : first.description}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinFacts(
              isBulk ? requests.map(request => request.number) : [first.requester.name, getDistinctVendorName(first)],
            )}
          </Text>
        </View>
        <Text variant="title" weight="bold">
          {amount}
        </Text>
      </View>
      {requests.some(request => listWarnings(request).length > 0) && (
        <BadgeRow>
          {requests.map(request => (
            <SpendFlagBadges key={request.id} flags={listWarnings(request)} />
          ))}
        </BadgeRow>
      )}
    </Card>
  );
}

interface DecisionSheetProps {
  decision: PendingDecision;
  initialComment: string;
  onSubmit: (input: DecisionInput) => Promise<void>;
  onClose: () => void;
}

/** Confirms one verdict on one or more requests. It is open while mounted. */
export function DecisionSheet({
  decision: { verdict, requests },
  initialComment,
  onSubmit,
  onClose,
}: DecisionSheetProps) {
  const { entities } = useOrganization();
  const isWide = useIsWide();
  const isApproval = verdict === 'approve';
  const rejectedExpenses = verdict === 'reject' ? requests.filter(request => request.type === 'expense') : [];
  const schema = createDecisionSchema(!isApproval, rejectedExpenses.length > 0);
  const form = useZodForm(schema, { comment: initialComment, liability: '' });
  const subject = requests.length > 1 ? formatCount(requests.length, 'request') : requests[0].number;
  const { label } = VERDICTS[verdict];
  const submitDecision = ({ comment, liability }: DecisionValues) =>
    onSubmit({ comment: comment || undefined, isNotIncurred: liability === 'notIncurred' });
  const variant = ({ approve: 'success', reject: 'danger', request_changes: 'primary' } as const)[verdict];
  return (
    <FormSheet
      title={`${label} ${subject}?`}
      form={form}
      submitActions={[{ label, variant, onSubmit: submitDecision }]}
      onClose={onClose}
    >
      <DecisionSubject requests={requests} />
      <Text color="textSecondary">{describeEffect(verdict, requests, entities)}</Text>
      {rejectedExpenses.length > 0 && <LiabilityField control={form.control} expenses={rejectedExpenses} />}
      <FormTextField
        control={form.control}
        name="comment"
        label={COMMENT_LABELS[verdict]}
        isOptional={isApproval}
        multiline={!isApproval}
        autoFocus={isWide && !isApproval}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </FormSheet>
  );
}
