import { ContextSelect } from '../../components';
import { formatFiscalYear } from './budgetFigures';

const YEAR_OFFSETS = [2, 1, 0, -1, -2, -3, -4, -5];

interface ContextFiscalYearProps {
  /** Both are the calendar year in which the fiscal year starts. */
  year: number;
  currentYear: number;
  fiscalStartMonth: number;
  onChange: (year: string) => void;
}

export function ContextFiscalYear({ year, currentYear, fiscalStartMonth, onChange }: ContextFiscalYearProps) {
  const formatYear = (value: number) => `Fiscal year ${formatFiscalYear(value, fiscalStartMonth)}`;
  const years = YEAR_OFFSETS.map(offset => currentYear + offset);
  return (
    <ContextSelect
      icon="calendar-blank-outline"
      title="Year"
      label={formatYear(year)}
      options={years.map(value => ({ value: String(value), label: formatYear(value) }))}
      value={String(year)}
      onChange={onChange}
    />
  );
}
