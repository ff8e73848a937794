import { spendDraftKind } from '../../screens/spend/spendDraftKind';
import { timeDraftKind } from '../../screens/time/timeDraftKind';
import type { DraftKind } from './types';

export type DraftKindName = 'spend' | 'time';

export const DRAFT_KINDS: Record<DraftKindName, DraftKind> = {
  spend: spendDraftKind,
  time: timeDraftKind,
};
