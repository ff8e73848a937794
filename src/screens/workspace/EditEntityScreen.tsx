import { useState } from 'react';
import type { Entity } from '../../api/generated/api.schemas';
import { updateEntity } from '../../api/generated/organizations';
import { EmptyState, FormScreen, FormSection, Screen, showToast, useZodForm } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { ArchiveSection, ChartSection } from './EntityActions';
import { EntityFields } from './EntityFields';
import { entitySchema, getEntityValues, toNewEntity, type EntityValues } from './entityForm';

function EntityEditor({ entity, onSaved }: { entity: Entity; onSaved: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(entitySchema, getEntityValues(entity));
  // The version that the form's values came from, so that another Admin's later change is not overwritten.
  const [version, setVersion] = useState(entity.version);

  async function saveEntity(values: EntityValues) {
    await updateEntity(orgId, entity.id, { ...toNewEntity(values), version });
    showToast(`${values.name} was saved.`);
    onSaved();
  }

  return (
    <FormScreen
      title="Edit entity"
      subtitle={entity.name}
      history={{ type: 'entity', id: entity.id }}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveEntity }]}
    >
      <FormSection title="Legal entity" icon="office-building-outline">
        <EntityFields form={form} isExisting />
      </FormSection>
      <ChartSection entity={entity} />
      <ArchiveSection entity={entity} version={version} onChanged={changed => setVersion(changed.version)} />
    </FormScreen>
  );
}

export default function EditEntityScreen({ route, navigation }: RouteProps<'EditEntity'>) {
  const entity = useOrganization().entities.find(({ id }) => id === route.params.entityId);
  return entity ? (
    <EntityEditor entity={entity} onSaved={navigation.goBack} />
  ) : (
    <Screen title="Edit entity">
      <EmptyState icon="help-circle-outline" tone="neutral" title="We couldn't find this entity" />
    </Screen>
  );
}
