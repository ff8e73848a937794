import { useMemo } from 'react';
import type { Entity, Membership } from '../api/generated/api.schemas';
import { CONSOLIDATED, useSessionStore } from '../store/sessionStore';
import { getTodayInTimeZone } from '../utils/timeZones';
import { useOrganization } from './useOrganization';

export interface EntityScope {
  orgId: string;
  /** The value of the API's `entity` parameter: an entity ID or `consolidated`. */
  entityParam: string;
  /** Null under Consolidated. */
  entity: Entity | null;
  isConsolidated: boolean;
  name: string;
  /** The entity's base currency, or the group currency. */
  currency: string;
  /** 1 for January to 12 for December. */
  fiscalStartMonth: number;
  /** `YYYY-MM-DD` in the entity's time zone. Under Consolidated, the latest of the entities' dates. */
  today: string;
}

function getEntityScope(membership: Membership, selection: string | undefined): Omit<EntityScope, 'today'> {
  const { orgId, entities } = membership;
  const defaultEntity = entities.length === 1 && selection !== CONSOLIDATED ? entities[0] : null;
  const entity = entities.find(({ id }) => id === selection) ?? defaultEntity;
  if (entity) {
    const { id, name, baseCurrency, fiscalStartMonth } = entity;
    return { orgId, entityParam: id, entity, isConsolidated: false, name, currency: baseCurrency, fiscalStartMonth };
  }
  return {
    orgId,
    entityParam: CONSOLIDATED,
    entity: null,
    isConsolidated: true,
    name: membership.hasPartialScope ? 'Consolidated (your entities)' : 'Consolidated',
    currency: membership.groupCurrency ?? entities[0].baseCurrency,
    fiscalStartMonth: membership.groupFiscalStartMonth,
  };
}

/** The entity in the switcher. With `entityId`, as on a record or a form, that entity instead. */
export function useEntityScope(entityId?: string): EntityScope {
  const membership = useOrganization();
  const selection = useSessionStore(state => state.entitySelections[membership.orgId]);
  const scope = useMemo(() => getEntityScope(membership, entityId ?? selection), [membership, entityId, selection]);
  const today = (scope.entity ? [scope.entity] : membership.entities)
    .map(({ timeZone }) => getTodayInTimeZone(timeZone))
    .reduce((latest, date) => (date > latest ? date : latest));
  return useMemo(() => ({ ...scope, today }), [scope, today]);
}
