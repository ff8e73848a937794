import { Fragment, useState } from 'react';
import { View } from 'react-native';
import type { CataloguedPermission, Permission, PermissionArea } from '../../../api/generated/api.schemas';
import { Checkbox, Chip, Icon, mergeClasses, SearchField, Text, Touchable, tw } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { matchesSearch } from '../../../utils/text';

/** The grid's columns. An area's other actions are chips under its name. */
const COLUMN_ACTIONS = ['View', 'Create', 'Edit', 'Post', 'Void', 'Approve', 'Pay', 'Export', 'Close', 'Manage'];
const MIN_GRID_WIDTH = 860;
/** The headings repeat, so that one row of them is always on screen. */
const ROWS_PER_HEADING = 10;

interface Selection {
  value: readonly Permission[];
  /** Nobody grants a permission that they lack. */
  grantable: readonly Permission[];
  onChange: (permissions: Permission[]) => void;
}

interface AreaRowProps extends Selection {
  area: PermissionArea;
  /** Empty where the grid does not fit. */
  columns: string[];
}

function AreaRow({ area, columns, value, grantable, onChange }: AreaRowProps) {
  const details = useDisclosure();
  const keys = area.permissions.map(({ key }) => key).filter(key => grantable.includes(key));
  const grantedCount = keys.filter(key => value.includes(key)).length;
  const setGranted = (changedKeys: Permission[], isGranted: boolean) =>
    onChange([...value.filter(key => !changedKeys.includes(key)), ...(isGranted ? changedKeys : [])]);
  const getCheckboxProps = ({ key, description }: CataloguedPermission) => ({
    label: description,
    value: value.includes(key),
    isDisabled: !grantable.includes(key),
    onChange: (isGranted: boolean) => setGranted([key], isGranted),
  });
  const chips = area.permissions.filter(({ action }) => !columns.includes(action));

  return (
    <View style={tw`border-t border-border`}>
      <View style={tw`flex-row items-center`}>
        <Checkbox
          label={`Everything in ${area.name}`}
          isLabelHidden
          value={grantedCount > 0 && (grantedCount === area.permissions.length || 'mixed')}
          isDisabled={keys.length === 0}
          onChange={() => setGranted(keys, grantedCount < keys.length)}
        />
        <Touchable
          aria-label={`Explain ${area.name}`}
          aria-expanded={details.isOpen}
          onPress={details.isOpen ? details.close : details.open}
          highlight="opacity"
          style={tw`min-h-11 flex-1 flex-row items-center gap-1 pl-1`}
        >
          <Text weight="medium" style={mergeClasses(columns.length > 0 ? 'shrink' : 'flex-1')}>
            {area.name}
          </Text>
          <Icon name={details.isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
        </Touchable>
        {columns.map(column => {
          const permission = area.permissions.find(({ action }) => action === column);
          return (
            <View key={column} style={tw`w-16 items-center`}>
              {permission && <Checkbox {...getCheckboxProps(permission)} isLabelHidden />}
            </View>
          );
        })}
      </View>
      {details.isOpen && (
        <View style={tw`mb-3 ml-10 rounded-card bg-primaryTint px-3 py-1`}>
          {area.permissions.map(permission => (
            <Checkbox key={permission.key} {...getCheckboxProps(permission)} />
          ))}
        </View>
      )}
      {!details.isOpen && chips.length > 0 && (
        <View style={tw`mb-3 ml-10 flex-row flex-wrap gap-x-2 gap-y-3`}>
          {chips.map(({ key, action, description }) => (
            <Chip
              key={key}
              label={action}
              icon={value.includes(key) ? 'check' : undefined}
              accessibilityLabel={description}
              isSelected={value.includes(key)}
              isDisabled={!grantable.includes(key)}
              onPress={() => setGranted([key], !value.includes(key))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function ColumnHeadings({ columns }: { columns: string[] }) {
  return columns.map(column => (
    <Text key={column} variant="secondary" weight="medium" align="center" style={tw`w-16`}>
      {column}
    </Text>
  ));
}

/** The server's catalogue by area and action: a grid where it fits, and a row of chips for each area on a phone. */
export function PermissionMatrix({ areas, ...selection }: Selection & { areas: PermissionArea[] }) {
  const [search, setSearch] = useState('');
  const { width, onLayout } = useMeasuredWidth();
  const isUsed = (column: string) => areas.some(area => area.permissions.some(({ action }) => action === column));
  const columns = width >= MIN_GRID_WIDTH ? COLUMN_ACTIONS.filter(isUsed) : [];
  const shownAreas = areas.filter(({ name, permissions }) =>
    matchesSearch([name, ...permissions.map(({ description }) => description)].join(' '), search),
  );
  return (
    <View onLayout={onLayout}>
      <View style={tw`flex-row items-end pb-3`}>
        <View style={tw`flex-1`}>
          <SearchField
            placeholder="Search permissions"
            value={search}
            onChangeText={setSearch}
            style={mergeClasses(columns.length > 0 && 'max-w-80')}
          />
        </View>
        <ColumnHeadings columns={columns} />
      </View>
      {shownAreas.map((area, index) => (
        <Fragment key={area.name}>
          {columns.length > 0 && index > 0 && index % ROWS_PER_HEADING === 0 && (
            <View style={tw`flex-row justify-end border-t border-border bg-primaryTint py-2`}>
              <ColumnHeadings columns={columns} />
            </View>
          )}
          <AreaRow area={area} columns={columns} {...selection} />
        </Fragment>
      ))}
      {shownAreas.length === 0 && <Text variant="secondary">No permission matches “{search}”.</Text>}
    </View>
  );
}
