import { createEntity } from '../../api/generated/organizations';
import { FormScreen, FormSection, showToast, useZodForm } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { selectEntity } from '../../store/sessionActions';
import { EntityFields } from './EntityFields';
import { entitySchema, getNewEntityValues, toNewEntity, type EntityValues } from './entityForm';

export default function NewEntityScreen({ navigation }: RouteProps<'NewEntity'>) {
  const { orgId, organizationName, groupFiscalStartMonth } = useOrganization();
  const { entityParam } = useEntityScope();
  const form = useZodForm(entitySchema, getNewEntityValues('', groupFiscalStartMonth));

  async function addEntity(values: EntityValues) {
    const entity = await createEntity(orgId, toNewEntity(values));
    // The default selection changes to Consolidated with a second entity, so the current one is made explicit.
    selectEntity(orgId, entityParam);
    showToast(`${entity.name} was added.`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title="New entity"
      subtitle={organizationName}
      form={form}
      submitActions={[{ label: 'Create entity', onSubmit: addEntity }]}
    >
      <FormSection
        title="Legal entity"
        icon="office-building-outline"
        description="It gets its own books, starting with a standard chart of accounts."
      >
        <EntityFields form={form} />
      </FormSection>
    </FormScreen>
  );
}
