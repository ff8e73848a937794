import type { Frequency } from '../../api/generated/api.schemas';
import { formatDate } from '../../utils/dates';
import type { BadgeProps } from '../primitives/Badge';

/** What recurring invoices, bills and journals have in common. */
export interface Schedule {
  frequency: Frequency;
  startDate: string;
  endDate?: string | null;
  nextDate: string;
  active: boolean;
  version: number;
}

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  weekly: 'Every week',
  monthly: 'Every month',
  quarterly: 'Every quarter',
  yearly: 'Every year',
};

function hasEnded({ endDate, nextDate }: Schedule): boolean {
  return endDate ? nextDate > endDate : false;
}

export function formatNextDate(schedule: Schedule): string | false {
  return schedule.active && !hasEnded(schedule) && formatDate(schedule.nextDate);
}

export function getScheduleBadge(schedule: Schedule): BadgeProps {
  if (hasEnded(schedule)) {
    return { label: 'Ended', tone: 'neutral' };
  }
  return schedule.active ? { label: 'Active', tone: 'success' } : { label: 'Paused', tone: 'warning' };
}
