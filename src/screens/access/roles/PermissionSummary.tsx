import { View } from 'react-native';
import type { Permission, PermissionCatalogue } from '../../../api/generated/api.schemas';
import { useGetPermissionCatalogue } from '../../../api/generated/roles';
import { Card, Icon, mergeClasses, QueryBoundary, Section, Text, tw } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { ConflictBanner } from './ConflictBanner';

function GrantedAreas({ catalogue, permissions }: { catalogue: PermissionCatalogue; permissions: Permission[] }) {
  const areas = catalogue.areas
    .map(({ name, permissions: all }) => ({ name, granted: all.filter(({ key }) => permissions.includes(key)) }))
    .filter(({ granted }) => granted.length > 0);
  return (
    <Card isPadded={false}>
      {areas.map(({ name, granted }, index) => (
        <View key={name} style={mergeClasses('gap-1 px-4 py-3', index > 0 && 'border-t border-border')}>
          <Text weight="medium">{name}</Text>
          {granted.map(({ key, description }) => (
            <View key={key} style={tw`flex-row gap-2`}>
              <Icon name="check" size={16} color="success" />
              <Text variant="secondary" style={tw`flex-1`}>
                {description}
              </Text>
            </View>
          ))}
        </View>
      ))}
      {areas.length === 0 && <Text style={tw`p-4`}>This role has no permissions.</Text>}
    </Card>
  );
}

/** What a set of permissions allows, in words, with the conflicts that it holds. */
export function PermissionSummary({ permissions }: { permissions: Permission[] }) {
  const query = useGetPermissionCatalogue(useOrganization().orgId);
  return (
    <QueryBoundary query={query} isCompact>
      {catalogue => (
        <Section title="Permissions" icon="key-outline">
          <ConflictBanner isInset conflicts={catalogue.conflicts} permissions={permissions} />
          <GrantedAreas catalogue={catalogue} permissions={permissions} />
        </Section>
      )}
    </QueryBoundary>
  );
}
