import { useShallow } from 'zustand/react/shallow';
import { useOrganization, useProfile } from '../../hooks/useOrganization';
import { useDraftStore } from '../../store/drafts/draftStore';
import type { Draft, DraftKindName } from '../../store/drafts/types';

/** The member's unsent drafts in this organization, oldest first. `Payload` is that of `kind`. */
export function useDrafts<Payload = unknown>(kind?: DraftKindName): Draft<Payload>[] {
  const userId = useProfile().id;
  const { orgId } = useOrganization();
  const isListed = (draft: Draft) => draft.userId === userId && draft.orgId === orgId && (!kind || draft.kind === kind);
  return useDraftStore(useShallow(state => state.drafts.filter(isListed))) as Draft<Payload>[];
}

export function useDraftCount(): number {
  return useDrafts().length;
}
