import { useState, type ReactNode } from 'react';
import type { Entity } from '../../api/generated/api.schemas';
import { useActiveEntities } from '../../hooks/useActiveEntities';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { ListRow } from '../lists/ListRow';
import { Avatar } from '../primitives/Avatar';
import { Card } from '../primitives/Card';
import { Section } from '../primitives/SectionHeading';

interface EntityGateProps {
  title: string;
  /** The route's parameter. It defaults to the entity in the switcher when the screen opens. */
  entityId: string | undefined;
  children: (entity: Entity) => ReactNode;
}

/** Fixes the entity of a "New …" screen, and asks for one when the screen is opened under Consolidated. */
export function EntityGate({ title, entityId, children }: EntityGateProps) {
  const { entities, organizationName } = useOrganization();
  const activeEntities = useActiveEntities();
  const [chosenId, setChosenId] = useState(useEntityScope(entityId).entity?.id);
  const entity = entities.length === 1 ? entities[0] : entities.find(({ id }) => id === chosenId);
  if (entity) {
    return children(entity);
  }
  return (
    <Screen title={title} subtitle={organizationName} leading="close">
      <ScrollBody isNarrow>
        <Section title="Choose the entity" icon="domain">
          <Card isPadded={false}>
            {activeEntities.map(({ id, name, baseCurrency }) => (
              <ListRow
                key={id}
                leading={<Avatar icon="office-building-outline" />}
                title={name}
                facts={[baseCurrency]}
                showsChevron
                onPress={() => setChosenId(id)}
              />
            ))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
