import { spendDraftKind } from '../../screens/spend/spendDraftKind';
import type { DraftKind } from './types';

export type DraftKindName = 'spend';

export const DRAFT_KINDS: Record<DraftKindName, DraftKind> = {
  spend: spendDraftKind,
};
