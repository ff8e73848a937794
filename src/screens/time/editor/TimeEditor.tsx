import Big from 'big.js';
import { useRef, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { RecordReference, TimeOptions } from '../../../api/generated/api.schemas';
import {
  Banner,
  Chip,
  FormAmountField,
  FormDateField,
  FormPickerField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormSwitch,
  FormTextField,
  TotalBar,
  tw,
  useZodForm,
  type SubmitAction,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDate, formatMonth, isIsoDate } from '../../../utils/dates';
import { formatMoney, isDecimal } from '../../../utils/money';
import { getFirstOpenDate, isDateClosed } from '../../../utils/periods';
import { formatHours } from '../timeDisplay';
import {
  createTimeSchema,
  type JobOption,
  type RateRuleLookup,
  type TimeValues,
  type ValidTimeValues,
} from './timeForm';
import { useJobSource } from './useJobSource';

const QUICK_HOURS = ['0.5', '1', '2', '4', '8'];

interface WatcherProps {
  control: Control<TimeValues, unknown, ValidTimeValues>;
  findRateRule: RateRuleLookup;
}

function QuickHours({ control, onChoose }: Pick<WatcherProps, 'control'> & { onChoose: (hours: string) => void }) {
  const value = useWatch({ control, name: 'hours' });
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {QUICK_HOURS.map(hours => (
        <Chip key={hours} label={formatHours(hours)} isSelected={hours === value} onPress={() => onChoose(hours)} />
      ))}
    </View>
  );
}

function RateField({ control, findRateRule }: WatcherProps) {
  const rule = findRateRule(useWatch({ control, name: 'job' })?.entityId);
  if (!rule?.canSetRate) {
    return null;
  }
  return (
    <FormAmountField
      control={control}
      name="costRate"
      label="Rate per hour"
      currency={rule.currency}
      hint={rule.hasCostRate ? 'A change applies to this entry only.' : 'What an hour of this time costs the company.'}
    />
  );
}

/** Appears once the job's entity has classes. They come with the options, so the field works offline. */
function ClassField({
  control,
  options,
  savedClass,
}: Pick<WatcherProps, 'control'> & Pick<TimeEditorProps, 'options' | 'savedClass'>) {
  const entityId = useWatch({ control, name: 'job' })?.entityId;
  const activeClasses = (options.classes ?? []).filter(option => option.entityId === entityId);
  const isArchived = savedClass && !activeClasses.some(({ id }) => id === savedClass.id);
  const classes = isArchived ? [savedClass, ...activeClasses] : activeClasses;
  if (classes.length === 0) {
    return null;
  }
  const classOptions = [
    { value: '', label: 'No class' },
    ...classes.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FormSelectField control={control} name="classId" label="Class" options={classOptions} isOptional />;
}

function PostingFooter({ control, findRateRule }: WatcherProps) {
  const [job, date, hours, costRate] = useWatch({ control, name: ['job', 'date', 'hours', 'costRate'] });
  const entity = useOrganization().entities.find(({ id }) => id === job?.entityId);
  const rule = findRateRule(job?.entityId);
  return (
    <>
      {entity && isIsoDate(date) && isDateClosed(date, entity) && (
        <Banner
          icon="calendar-lock-outline"
          message={`${formatMonth(date)} is closed, so the cost will post on ${formatDate(
            getFirstOpenDate(date, entity),
          )}.`}
        />
      )}
      {rule?.canSetRate && isDecimal(hours) && isDecimal(costRate) && (
        <TotalBar label="Labor cost" value={formatMoney(Big(hours).times(costRate), rule.currency)} />
      )}
    </>
  );
}

interface TimeEditorProps {
  title: string;
  subtitle: string;
  header?: ReactNode;
  options: TimeOptions;
  /** Limits the jobs to one entity. */
  entityId: string | undefined;
  /** The entry's class, which stays a choice after it is archived. */
  savedClass?: RecordReference | null;
  initialValues: TimeValues;
  findRateRule: RateRuleLookup;
  submitAction: SubmitAction<ValidTimeValues>;
}

export function TimeEditor(props: TimeEditorProps) {
  const { options, entityId, savedClass, initialValues, findRateRule, submitAction, ...screenProps } = props;
  const form = useZodForm(createTimeSchema(findRateRule), initialValues);
  const { control } = form;
  const watcherProps = { control, findRateRule };
  const rateEntityId = useRef(initialValues.job?.entityId ?? entityId);

  // A rate and a class belong to one entity, so they never carry over to a job of another.
  function resetEntityFields(job: JobOption | null) {
    if (job && job.entityId !== rateEntityId.current) {
      rateEntityId.current = job.entityId;
      form.setValue('classId', '');
      form.setValue('costRate', findRateRule(job.entityId)?.defaultRate ?? '');
    }
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      footer={<PostingFooter {...watcherProps} />}
      submitActions={[submitAction]}
    >
      <FormSection>
        <FormPickerField
          control={control}
          name="job"
          label="Job"
          placeholder="Choose a job"
          source={useJobSource(options, entityId)}
          onValueChange={resetEntityFields}
        />
        <ClassField {...{ control, options, savedClass }} />
        <FormRow>
          <FormDateField control={control} name="date" label="Date" />
          <FormAmountField control={control} name="hours" label="Hours" maxDecimals={2} placeholder="0" />
        </FormRow>
        <QuickHours
          control={control}
          onChoose={hours => form.setValue('hours', hours, { shouldDirty: true, shouldValidate: true })}
        />
        <RateField {...watcherProps} />
        <FormSwitch
          control={control}
          name="billable"
          label="Billable"
          description="The customer can be charged for it."
        />
        <FormTextField control={control} name="note" label="Note" placeholder="What was done" isOptional multiline />
      </FormSection>
    </FormScreen>
  );
}
