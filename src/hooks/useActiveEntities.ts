import { useMemo } from 'react';
import type { Entity } from '../api/generated/api.schemas';
import { useOrganization } from './useOrganization';

/** The member's entities that take new records, which archived ones do not. */
export function useActiveEntities(): Entity[] {
  const { entities } = useOrganization();
  return useMemo(() => entities.filter(entity => !entity.archivedOn), [entities]);
}

export function toEntityOption({ id, name, baseCurrency }: Entity) {
  return { value: id, label: name, description: baseCurrency };
}
