import Big from 'big.js';
import type { UnmatchedIntercompanyLine, UnmatchedIntercompanyPair } from '../../../api/generated/api.schemas';
import { isNegative } from '../../../utils/money';

export interface PairedLine {
  pair: UnmatchedIntercompanyPair;
  line: UnmatchedIntercompanyLine;
}

/** The ID of the entity that the line names as its counterparty, if it names one. */
export function getCounterpartyId({ pair, line }: PairedLine): string | undefined {
  return line.entity.id === pair.entity.id ? pair.counterparty?.id : pair.entity.id;
}

/** The lines that could be the other side of `subject`: an exact amount first, and then the nearest date. */
export function listCandidates(subject: PairedLine, pairs: readonly UnmatchedIntercompanyPair[]): PairedLine[] {
  const canName = (side: PairedLine, other: PairedLine) =>
    [undefined, other.line.entity.id].includes(getCounterpartyId(side));
  const isCandidate = (other: PairedLine) =>
    other.line.entity.id !== subject.line.entity.id &&
    !other.line.isMatchedLater &&
    isNegative(other.line.amount) !== isNegative(subject.line.amount) &&
    canName(subject, other) &&
    canName(other, subject);
  const isExact = ({ pair, line }: PairedLine) =>
    pair.currency === subject.pair.currency && Big(line.amount).plus(subject.line.amount).eq(0);
  const getDistance = ({ line }: PairedLine) => Math.abs(Date.parse(line.date) - Date.parse(subject.line.date));
  return pairs
    .flatMap(pair => pair.lines.map(line => ({ pair, line })))
    .filter(isCandidate)
    .sort(
      (first, second) => Number(isExact(second)) - Number(isExact(first)) || getDistance(first) - getDistance(second),
    );
}
