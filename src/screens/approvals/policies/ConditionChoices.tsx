import { Fragment } from 'react';
import { SpendType } from '../../../api/generated/api.schemas';
import { useListMemberOptions } from '../../../api/generated/members';
import { searchPickerOptions } from '../../../api/generated/pickers';
import { Chip, MultiOptionSheet, PickerSheet, type PickerSource } from '../../../components';
import { SPEND_TYPES } from '../../../components/spend';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { CONSOLIDATED } from '../../../store/sessionStore';
import { formatCount } from '../../../utils/text';
import { CONDITIONS, type ConditionKey } from './conditions';
import { groupRecords, toChoice, type ConditionChoice } from './policyForm';
import { SentenceButton, Words } from './Sentence';

const RECORD_KEYS = ['accounts', 'vendors', 'jobs', 'classes'] as const;
const RECORD_LIMIT = 100;

type RecordKey = (typeof RECORD_KEYS)[number];

interface ChoicesProps<TKey = ConditionKey> {
  conditionKey: TKey;
  value: readonly ConditionChoice[];
  onChange: (choices: ConditionChoice[]) => void;
}

function useChoiceSource(key: RecordKey): PickerSource<ConditionChoice> {
  const { orgId, entities } = useOrganization();
  return {
    queryKey: ['policy-condition', orgId, key],
    searchOptions: async (search, signal) => {
      const params = {
        entity: CONSOLIDATED,
        search,
        limit: RECORD_LIMIT,
        excludeControl: key === 'accounts' || undefined,
      };
      const { items, nextCursor } = await searchPickerOptions(orgId, key, params, undefined, signal);
      const choices = groupRecords(key, items);
      // The page's last name may continue on the next page, and would then miss some entities.
      const completeChoices = nextCursor && choices.length > 1 ? choices.slice(0, -1) : choices;
      return completeChoices.map(choice => ({
        ...choice,
        description: entities.length > 1 ? `In ${formatCount(choice.ids.length, 'entity', 'entities')}` : undefined,
      }));
    },
  };
}

function RecordChoices({ conditionKey, value, onChange }: ChoicesProps<RecordKey>) {
  const { label } = CONDITIONS[conditionKey];
  const sheet = useDisclosure();
  const omitChoice = (omitted: ConditionChoice) => value.filter(choice => choice.value !== omitted.value);
  return (
    <>
      {value.map(choice => (
        <Fragment key={choice.value}>
          <Chip label={choice.label} onRemove={() => onChange(omitChoice(choice))} />
          <Words>or</Words>
        </Fragment>
      ))}
      <SentenceButton
        title={label}
        valueLabel={undefined}
        placeholder={value.length > 0 ? 'add' : undefined}
        onPress={sheet.open}
      />
      <PickerSheet
        title={label}
        source={useChoiceSource(conditionKey)}
        value={null}
        onChange={choice => choice && onChange([...omitChoice(choice), choice])}
        {...sheet.props}
      />
    </>
  );
}

function useListedChoices(key: ConditionKey): ConditionChoice[] {
  const { orgId, entities } = useOrganization();
  const members =
    useListMemberOptions(orgId, undefined, { query: { enabled: key === 'requesters' } }).data?.items ?? [];
  if (key === 'types') {
    return Object.values(SpendType).map(type => toChoice(type, SPEND_TYPES[type].name));
  }
  return key === 'entities'
    ? entities.map(({ id, name }) => toChoice(id, name))
    : members.map(({ userId, name }) => toChoice(userId, name));
}

function ListedChoices({ conditionKey, value, onChange }: ChoicesProps) {
  const { label } = CONDITIONS[conditionKey];
  const sheet = useDisclosure();
  const listed = useListedChoices(conditionKey);
  // A former member stays on offer while chosen, so that they can be unchecked.
  const options = [...listed, ...value.filter(choice => !listed.some(option => option.value === choice.value))];
  return (
    <>
      <SentenceButton title={label} valueLabel={value.map(choice => choice.label).join(' or ')} onPress={sheet.open} />
      <MultiOptionSheet
        title={label}
        options={options}
        value={value.map(choice => choice.value)}
        onChange={values => onChange(options.filter(option => values.includes(option.value)))}
        {...sheet.props}
      />
    </>
  );
}

/** The values of a condition: records that are searched on the server, or a short fixed list. */
export function ConditionChoices(props: ChoicesProps) {
  const recordKey = RECORD_KEYS.find(key => key === props.conditionKey);
  return recordKey ? <RecordChoices {...props} conditionKey={recordKey} /> : <ListedChoices {...props} />;
}
