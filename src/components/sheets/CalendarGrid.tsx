import { useCallback, useEffect, useMemo, useRef } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { fontFamily, fontSizes } from '../../constants/theme';
import { toDate, toIsoDate } from '../../utils/dates';
import { Icon } from '../primitives/Icon';
import { tw } from '../tw';

export interface CalendarProps {
  /** The selected day, or the first day of the selected range. */
  from?: string;
  to?: string;
  isRange?: boolean;
  onChange: (from: string, to: string | undefined) => void;
}

function createLabelStyle(classes: string, fontSize: number = fontSizes.body) {
  return { ...tw`${classes}`, fontFamily, fontSize };
}

const selectedCell = tw`rounded-card bg-primary`;
const selectedLabel = createLabelStyle('font-medium text-onPrimary');
const label = createLabelStyle('text-text');
const selectorLabel = createLabelStyle('font-medium text-primary', fontSizes.subtitle);
const navigationButton = tw`h-10 w-10 items-center justify-center`;

const sharedProps = {
  firstDayOfWeek: 1,
  containerHeight: 264,
  weekdaysFormat: 'short',
  components: { IconPrev: <Icon name="chevron-left" size={24} />, IconNext: <Icon name="chevron-right" size={24} /> },
  styles: {
    day_label: label,
    month_label: label,
    year_label: label,
    weekday_label: createLabelStyle('text-textSecondary', fontSizes.secondary),
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    month_selector: tw`py-2`,
    year_selector: tw`py-2`,
    button_prev: navigationButton,
    button_next: navigationButton,
    today: tw`rounded-card border border-primary`,
    selected: selectedCell,
    selected_label: selectedLabel,
    selected_month: selectedCell,
    selected_month_label: selectedLabel,
    selected_year: selectedCell,
    selected_year_label: selectedLabel,
    range_fill: tw`bg-primarySurface`,
    range_middle: tw`bg-transparent`,
    range_middle_label: label,
  },
} as const;

function convertToIsoDate(date: DateType): string | undefined {
  return date ? toIsoDate(typeof date === 'object' ? date.valueOf() : date) : undefined;
}

export function CalendarGrid({ from, to, isRange, onChange }: CalendarProps) {
  // The picker returns to the selected month whenever a date or its handler changes identity, so all three are stable.
  const startDate = useMemo(() => (from ? toDate(from) : undefined), [from]);
  const endDate = useMemo(() => (to ? toDate(to) : undefined), [to]);
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  const reportChange = useCallback((change: { date?: DateType; startDate?: DateType; endDate?: DateType }) => {
    const nextFrom = convertToIsoDate(change.date ?? change.startDate);
    if (nextFrom) {
      latestOnChange.current(nextFrom, convertToIsoDate(change.endDate));
    }
  }, []);
  return isRange ? (
    <DateTimePicker
      {...sharedProps}
      mode="range"
      allowRangeReset
      startDate={startDate}
      endDate={endDate}
      onChange={reportChange}
    />
  ) : (
    <DateTimePicker {...sharedProps} mode="single" date={startDate} onChange={reportChange} />
  );
}
