import { Platform } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate, isIsoDate } from '../../utils/dates';
import { getDateStyle } from '../../utils/displayFormats';
import { parseDate } from '../../utils/parseDate';
import { IconButton } from '../primitives/IconButton';
import { DateSheet } from '../sheets/DateSheet';
import { FieldTrigger } from './FieldTrigger';
import { ParsedTextField, type ValueFieldProps } from './ParsedTextField';

export function getInvalidDateMessage(): string {
  return `Enter a date like ${formatDate('2026-12-31')}.`;
}

function formatDateValue(value: string): string {
  return isIsoDate(value) ? formatDate(value) : value;
}

/** A typed date without a calendar. */
export function DateInput(props: ValueFieldProps) {
  return (
    <ParsedTextField
      placeholder={getDateStyle().placeholder}
      {...props}
      parseText={parseDate}
      formatValue={formatDateValue}
    />
  );
}

/** A date as `YYYY-MM-DD`, or an empty string. A phone opens the calendar; a browser also takes typing. */
export function DateField(props: ValueFieldProps) {
  const { label, value, onChange, isOptional, isDisabled } = props;
  const sheet = useDisclosure();
  const calendarButton = !isDisabled && (
    <IconButton
      size="small"
      isInField
      icon="calendar-blank-outline"
      label="Open calendar"
      color="textSecondary"
      onPress={sheet.open}
    />
  );
  return (
    <>
      {Platform.OS === 'web' ? (
        <DateInput {...props} trailing={calendarButton} />
      ) : (
        <FieldTrigger
          {...props}
          icon="calendar-blank-outline"
          valueLabel={formatDateValue(value)}
          onPress={sheet.open}
        />
      )}
      <DateSheet title={label} value={value} onChange={onChange} isClearable={isOptional} {...sheet.props} />
    </>
  );
}
