import { View } from 'react-native';
import type { OverheadPool } from '../../../api/generated/api.schemas';
import { useListOverheadPools } from '../../../api/generated/overhead-pools';
import { ActionRow, Divider, ListSkeleton, QueryBoundary, Sheet, Switch, TextLink, tw } from '../../../components';
import type { SheetVisibility } from '../../../components/sheets/sheetTypes';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatCount, joinFacts } from '../../../utils/text';
import { NO_POOLS } from '../pools/poolDisplay';
import { toFlagParam, type SettingsProps } from '../settings';
import { DIMENSIONS, DRIVERS } from '../vocabulary';

function PoolSwitch({ pool, settings, onChange }: SettingsProps & { pool: OverheadPool }) {
  const { isConsolidated } = useEntityScope();
  const otherIds = settings.excludedPoolIds.filter(id => id !== pool.id);
  return (
    <Switch
      label={isConsolidated ? `${pool.name}, ${pool.entityName}` : pool.name}
      description={joinFacts([
        `By ${DRIVERS[pool.driver].label.toLowerCase()}`,
        formatCount(pool.accounts.length, 'account'),
      ])}
      value={settings.isAllocated && !settings.excludedPoolIds.includes(pool.id)}
      isDisabled={!settings.isAllocated}
      onChange={isOn => onChange({ excludedPools: (isOn ? otherIds : [...otherIds, pool.id]).join(',') || undefined })}
    />
  );
}

/** `onLeave` closes the sheet before another screen opens. */
export function AllocationFields({ onLeave, ...props }: SettingsProps & { onLeave: () => void }) {
  const { settings, onChange } = props;
  const navigation = useAppNavigation();
  const canManage = useHasPermission('reports.manage');
  const query = useListOverheadPools(settings.orgId, { entity: settings.selection.entity });
  const openScreen = (name: 'OverheadPools' | 'NewOverheadPool') => {
    onLeave();
    navigation.push(name);
  };
  return (
    <QueryBoundary
      isCompact
      query={query}
      skeleton={<ListSkeleton rowCount={2} />}
      isEmpty={page => page.items.length === 0}
      empty={{
        ...NO_POOLS,
        action: canManage && { label: 'Create first pool', onPress: () => openScreen('NewOverheadPool') },
      }}
    >
      {({ items }) => (
        <View style={tw`gap-2`}>
          <Switch
            label="Allocate overhead"
            description={`Spreads costs that have no ${
              DIMENSIONS[settings.dimension].noun
            }. Nothing is posted, and the total stays the same.`}
            value={settings.isAllocated}
            onChange={isOn => onChange({ allocate: toFlagParam(isOn) })}
          />
          <Divider />
          {items.map(pool => (
            <PoolSwitch key={pool.id} pool={pool} {...props} />
          ))}
          <View style={tw`items-start py-2`}>
            <TextLink label={canManage ? 'Manage pools' : 'See pools'} onPress={() => openScreen('OverheadPools')} />
          </View>
        </View>
      )}
    </QueryBoundary>
  );
}

export function AllocationSheet({ isOpen, onClose, ...props }: SettingsProps & SheetVisibility) {
  const footer = <ActionRow actions={[{ label: 'Done', onPress: onClose }]} />;
  return (
    <Sheet title="Overhead" {...{ isOpen, onClose, footer }}>
      <AllocationFields {...props} onLeave={onClose} />
    </Sheet>
  );
}
