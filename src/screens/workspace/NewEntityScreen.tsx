import { useState } from 'react';
import { createEntity } from '../../api/generated/organizations';
import { FormScreen, FormSection, SelectField, showToast, useZodForm } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { selectEntity } from '../../store/sessionActions';
import { EntityFields } from './EntityFields';
import { entitySchema, getNewEntityValues, toNewEntity, type EntityValues } from './entityForm';

const STANDARD_CHART = { value: 'standard', label: 'The standard chart' };

export default function NewEntityScreen({ navigation }: RouteProps<'NewEntity'>) {
  const { orgId, organizationName, groupFiscalStartMonth, entities } = useOrganization();
  const { entityParam } = useEntityScope();
  const form = useZodForm(entitySchema, getNewEntityValues('', groupFiscalStartMonth));
  const [chart, setChart] = useState(STANDARD_CHART.value);
  const chartOptions = [
    STANDARD_CHART,
    ...entities.map(({ id, name }) => ({ value: id, label: `A copy from ${name}` })),
  ];

  async function addEntity(values: EntityValues) {
    const entity = await createEntity(orgId, {
      ...toNewEntity(values),
      chartEntityId: chart === STANDARD_CHART.value ? undefined : chart,
    });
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
      <FormSection title="Legal entity" icon="office-building-outline" description="It gets its own books.">
        <EntityFields form={form} />
      </FormSection>
      <FormSection title="Accounts" icon="file-tree-outline">
        <SelectField label="Chart of accounts" options={chartOptions} value={chart} onChange={setChart} />
      </FormSection>
    </FormScreen>
  );
}
