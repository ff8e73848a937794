import type { BankLine } from '../../../api/generated/api.schemas';
import { Banner } from '../../../components';
import { formatDate, formatMonth } from '../../../utils/dates';

/** Says so when the line's entry can't take the line's own date. */
export function PostingDateNotice({ line: { date, postingDate } }: { line: BankLine }) {
  const message = `${formatMonth(date)} is closed, so the entry is posted on ${formatDate(postingDate)}.`;
  return postingDate !== date && <Banner isInset icon="calendar-lock-outline" message={message} />;
}
