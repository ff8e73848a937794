import { useState, type PropsWithChildren } from 'react';
import type { Entity } from '../../api/generated/api.schemas';
import { OptionRow, Sheet } from '../../components';
import { useActiveEntities } from '../../hooks/useActiveEntities';
import { EntityPromptContext, type EntityCallback } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { selectEntity } from '../../store/sessionActions';
import { CONSOLIDATED } from '../../store/sessionStore';
import { describeFiscalYear } from './fiscalYear';

function getEntityOption({ name, baseCurrency, fiscalStartMonth, archivedOn }: Entity) {
  const description = `${baseCurrency} | ${archivedOn ? 'Archived' : describeFiscalYear(fiscalStartMonth)}`;
  return { label: name, description, icon: 'office-building-outline' } as const;
}

function describeConsolidation(entityCount: number, hasPartialScope: boolean): string {
  const count = entityCount === 1 ? '1 entity' : `${entityCount} entities`;
  if (hasPartialScope) {
    return `Only the ${count} you can access, not the whole group`;
  }
  return entityCount === 1 ? 'The whole group' : `All ${count}`;
}

export function EntitySwitcherSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { orgId, organizationName, entities, hasPartialScope } = useOrganization();
  const { entityParam } = useEntityScope();
  const { currency: groupCurrency } = useEntityScope(CONSOLIDATED);
  const getRadioProps = (selection: string) => ({
    role: 'radio' as const,
    isSelected: selection === entityParam,
    onPress: () => {
      selectEntity(orgId, selection);
      onClose();
    },
  });
  return (
    <Sheet title="Switch entity" subtitle={organizationName} isOpen={isOpen} onClose={onClose} isPadded={false}>
      <OptionRow
        label="Consolidated"
        description={`${groupCurrency} | ${describeConsolidation(entities.length, hasPartialScope)}`}
        icon="domain"
        {...getRadioProps(CONSOLIDATED)}
      />
      {entities.map(entity => (
        <OptionRow key={entity.id} {...getEntityOption(entity)} {...getRadioProps(entity.id)} />
      ))}
    </Sheet>
  );
}

/** Hosts the sheet that `useChooseEntity` opens. */
export function EntityPromptProvider({ children }: PropsWithChildren) {
  const entities = useActiveEntities();
  const [prompt, setPrompt] = useState<{ onChoose: EntityCallback }>();
  const [openPrompt] = useState(() => (onChoose: EntityCallback) => setPrompt({ onChoose }));
  const closePrompt = () => setPrompt(undefined);
  return (
    <EntityPromptContext.Provider value={openPrompt}>
      {children}
      <Sheet
        title="Choose the entity"
        subtitle="Each entity keeps its own books."
        isOpen={prompt !== undefined}
        onClose={closePrompt}
        isPadded={false}
      >
        {entities.map(entity => (
          <OptionRow
            key={entity.id}
            {...getEntityOption(entity)}
            onPress={() => {
              closePrompt();
              prompt?.onChoose(entity);
            }}
          />
        ))}
      </Sheet>
    </EntityPromptContext.Provider>
  );
}
