import { formatDateTime } from './dates';
import { formatNumber } from './money';

export type Fact = string | false | null | undefined;

/** "Field team | Lakeside | Today", skipping absent facts. */
export function joinFacts(facts: readonly Fact[]): string {
  return facts.filter(Boolean).join(' | ');
}

/** "1 line", "1,200 lines" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Maya Okafor, 8 Dec, 09:14", or undefined for an event that has not happened. */
export function formatActorAndTime(actor: { name: string } | null | undefined, time: string | null | undefined) {
  return time ? [actor?.name, formatDateTime(time)].filter(Boolean).join(', ') : undefined;
}

/** "AL" for "Ada King Lovelace". */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => Array.from(word).slice(0, 1));
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Whether every word of `search` occurs in `text`, ignoring case. */
export function matchesSearch(text: string, search: string): boolean {
  const lowerCaseText = text.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every(word => lowerCaseText.includes(word));
}

/** Orders names for display. On Hermes, `localeCompare` sets up a collator on every call, which makes sorting slow. */
export const compareText = new Intl.Collator().compare;
