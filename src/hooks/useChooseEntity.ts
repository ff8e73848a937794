import { createContext, useContext } from 'react';
import type { Entity } from '../api/generated/api.schemas';
import { useEntityScope } from './useEntityScope';
import { useOrganization } from './useOrganization';

export type EntityCallback = (entity: Entity) => void;

/** Opens the "Choose the entity" sheet. */
export const EntityPromptContext = createContext<(onChoose: EntityCallback) => void>(() => {});

/** Returns a function that passes the selected entity to its callback, and asks for one under Consolidated. */
export function useChooseEntity(): (onChoose: EntityCallback) => void {
  const { entities } = useOrganization();
  const entity = useEntityScope().entity ?? (entities.length === 1 ? entities[0] : null);
  const promptForEntity = useContext(EntityPromptContext);
  return onChoose => (entity ? onChoose(entity) : promptForEntity(onChoose));
}
