import { useContext, useState } from 'react';
import { View } from 'react-native';
import { AuditAction, RecordType, type AuditEvent, type ListAuditEventsParams } from '../../api/generated/api.schemas';
import { getListAuditEventsQueryKey, listAuditEvents } from '../../api/generated/audit';
import {
  AppChromeContext,
  ContextItem,
  ContextStrip,
  ListScreen,
  OptionSheet,
  SearchField,
  tw,
  useListQuery,
} from '../../components';
import { useReportExport } from '../../components/report';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { formatRelativeDay } from '../../utils/dates';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { DateFilterControl, EventFilterControl, NO_FILTER, type FilterControlProps } from './AuditFilterControls';
import { EventRow, listEventColumns } from './eventRows';
import { EventSheet } from './EventSheet';
import type { AuditFilters } from './routes';
import { VerificationBanner } from './VerificationBanner';

const NO_FILTERS: AuditFilters = {
  entity: undefined,
  userId: undefined,
  recordType: undefined,
  action: undefined,
  from: undefined,
  to: undefined,
};

function buildParams(
  { recordType, action, ...filters }: AuditFilters,
  search: string | undefined,
): ListAuditEventsParams {
  const { entity, userId, from, to } = filters;
  return {
    ...{ entity, userId, from, to, search },
    entityType: Object.values(RecordType).find(value => value === recordType),
    action: Object.values(AuditAction).find(value => value === action),
    timeZone: getDeviceTimeZone(),
  };
}

/** The log starts with every entity and the organization's own events, whichever entity the rest of the app shows. */
function useEntityFilter({ filters, onChange }: FilterControlProps) {
  const { entities, hasPartialScope } = useOrganization();
  const sheet = useDisclosure();
  const allLabel = hasPartialScope ? 'All your entities' : 'All entities';
  const options = [
    { value: NO_FILTER, label: allLabel, description: 'With members, roles and exchange rates' },
    ...entities.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return {
    label: entities.find(({ id }) => id === filters.entity)?.name ?? allLabel,
    showsEntity: entities.length > 1 && !filters.entity,
    open: sheet.open,
    sheet: (
      <OptionSheet
        title="Entity"
        options={options}
        value={filters.entity ?? NO_FILTER}
        onChange={entity => onChange({ entity: entity || undefined })}
        {...sheet.props}
      />
    ),
  };
}

/** Always shown on a wide screen. A phone opens it from the app bar. */
function useSearchControl(isWide: boolean) {
  const { text, setText, term } = useSearch();
  const [isOpen, setIsOpen] = useState(false);
  const toggleField = () => {
    setText('');
    setIsOpen(!isOpen);
  };
  const action = {
    label: isOpen ? 'Close search' : 'Search',
    icon: isOpen ? 'close' : 'magnify',
    onPress: toggleField,
  } as const;
  const field = (isWide || isOpen || text !== '') && (
    <View style={isWide ? tw`w-72` : tw`bg-surface px-4 py-2`}>
      <SearchField
        placeholder="Search names, values, reasons"
        value={text}
        onChangeText={setText}
        autoFocus={!isWide}
      />
    </View>
  );
  return { term, clear: () => setText(''), action: !isWide && action, field };
}

export default function AuditTrailScreen({ route, navigation }: RouteProps<'AuditTrail'>) {
  const { orgId } = useOrganization();
  const chrome = useContext(AppChromeContext);
  const isWide = useIsWide();
  const filters = route.params ?? {};
  const controlProps = { filters, onChange: (changes: AuditFilters) => navigation.setParams(changes) };
  const entityFilter = useEntityFilter(controlProps);
  const search = useSearchControl(isWide);
  const [openEvent, setOpenEvent] = useState<AuditEvent>();
  const params = buildParams(filters, search.term);
  const query = useListQuery({
    queryKey: getListAuditEventsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listAuditEvents(orgId, { ...params, cursor }, undefined, signal),
  });
  const { exportAction, exportSheet } = useReportExport({ url: `/orgs/${orgId}/reports/audit-trail`, params });
  const clearFilters = () => {
    search.clear();
    navigation.setParams(NO_FILTERS);
  };
  const header = (
    <>
      {!isWide && search.field}
      <ContextStrip trailing={search.field}>
        {isWide && <ContextItem icon="domain" title="Entity" label={entityFilter.label} onPress={entityFilter.open} />}
        <EventFilterControl {...controlProps} />
        <DateFilterControl {...controlProps} />
      </ContextStrip>
      <VerificationBanner />
    </>
  );
  return (
    <AppChromeContext.Provider
      value={{ ...chrome, entityLabel: entityFilter.label, openEntitySwitcher: entityFilter.open }}
    >
      <ListScreen
        title="Audit trail"
        actions={[search.action, exportAction]}
        header={header}
        query={query}
        columns={listEventColumns(entityFilter.showsEntity)}
        getKey={event => event.id}
        getSectionTitle={event => formatRelativeDay(event.at)}
        renderItem={(event, { onPress }) => (
          <EventRow event={event} showsEntity={entityFilter.showsEntity} onPress={onPress} />
        )}
        onPressItem={setOpenEvent}
        onClearFilters={[search.term, ...Object.values(filters)].some(Boolean) && clearFilters}
        empty={{ icon: 'history', title: 'No events yet', message: 'Every change to the books is recorded here.' }}
      >
        {entityFilter.sheet}
        {exportSheet}
        {openEvent && <EventSheet event={openEvent} onClose={() => setOpenEvent(undefined)} />}
      </ListScreen>
    </AppChromeContext.Provider>
  );
}
