import { subDays } from 'date-fns';
import { getToday, isIsoDate, toDate, toIsoDate } from '../../utils/dates';
import { getMonthRange } from '../../utils/periods';
import { BadgeRow } from '../primitives/Badge';
import { Chip } from '../primitives/Chip';
import { Calendar } from './Calendar';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';

interface DateSheetProps extends SheetVisibility {
  title: string;
  value: string;
  onChange: (date: string) => void;
  /** Offers "No date", which reports an empty string. */
  isClearable?: boolean;
}

export function DateSheet({ title, value, onChange, isClearable, isOpen, onClose }: DateSheetProps) {
  const chooseDate = (date: string) => {
    onChange(date);
    onClose();
  };
  const month = getMonthRange(getToday());
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} width={400}>
      <BadgeRow>
        <Chip label="Today" onPress={() => chooseDate(getToday())} />
        <Chip label="Month end" onPress={() => chooseDate(month.to)} />
        <Chip label="Last month end" onPress={() => chooseDate(toIsoDate(subDays(toDate(month.from), 1)))} />
        {isClearable && <Chip label="No date" onPress={() => chooseDate('')} />}
      </BadgeRow>
      <Calendar from={isIsoDate(value) ? value : undefined} onChange={chooseDate} />
    </Sheet>
  );
}
