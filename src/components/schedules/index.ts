export { formatNextDate, FREQUENCY_LABELS, getScheduleBadge } from './scheduleDisplay';
export { EditScheduleSheet, NewScheduleSheet } from './ScheduleSheets';
