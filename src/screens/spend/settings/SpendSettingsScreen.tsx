import { useGetSpendOptions } from '../../../api/generated/spend-settings';
import { ContextSelect, ContextStrip, DetailScreen } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { AllowanceRatesSection } from './AllowanceRatesSection';
import { CategoryCapsSection } from './CategoryCapsSection';

export default function SpendSettingsScreen({ route, navigation }: RouteProps<'SpendSettings'>) {
  const { orgId, entities } = useOrganization();
  const scope = useEntityScope();
  const entity = scope.entity ?? entities.find(({ id }) => id === route.params?.entityId) ?? entities[0];
  const query = useGetSpendOptions(orgId, { entity: entity.id });
  const entitySelector = scope.isConsolidated && (
    <ContextStrip>
      <ContextSelect
        icon="domain"
        title="Entity"
        options={entities.map(({ id, name }) => ({ value: id, label: name }))}
        value={entity.id}
        onChange={entityId => navigation.setParams({ entityId })}
      />
    </ContextStrip>
  );
  return (
    <DetailScreen title="Rates and caps" header={entitySelector} query={query}>
      {options => (
        <>
          <AllowanceRatesSection entity={entity} kind="mileage" options={options} />
          <AllowanceRatesSection entity={entity} kind="per_diem" options={options} />
          <CategoryCapsSection entity={entity} caps={options.categoryCaps} />
        </>
      )}
    </DetailScreen>
  );
}
