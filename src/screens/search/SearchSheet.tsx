import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSearchRecords } from '../../api/generated/search';
import { NOT_PERSISTED } from '../../api/queryClient';
import {
  Chip,
  EmptyState,
  ListSkeleton,
  OptionRow,
  QueryBoundary,
  SearchField,
  Sheet,
  Text,
  tw,
} from '../../components';
import { useActiveOption } from '../../components/sheets/useActiveOption';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import { canOpenRoute } from '../../navigation/visibleMenu';
import { CONSOLIDATED } from '../../store/sessionStore';
import { useCustomReports } from '../reports/useCustomReports';
import { scrollIntoView } from './scrollIntoView';
import { searchCustomReports, searchScreens, toRecordItem, type SearchItem } from './searchItems';

const MAX_TEXT_LENGTH = 200;

function useSearchItems(searchesAllEntities: boolean) {
  const { orgId, entities, permissions } = useOrganization();
  const { entityParam } = useEntityScope();
  const search = useSearch();
  const text = search.text.trim();
  const entity = searchesAllEntities ? CONSOLIDATED : entityParam;
  const query = useSearchRecords(
    orgId,
    { entity, text: search.term ?? '' },
    { query: { ...NOT_PERSISTED, enabled: search.term !== undefined, placeholderData: previous => previous } },
  );
  const namesEntities = entity === CONSOLIDATED && entities.length > 1;
  const records = (text && query.data ? query.data.items : [])
    .map(result => toRecordItem(result, entities.find(({ id }) => namesEntities && id === result.entityId)?.name))
    .filter(item => canOpenRoute(item.route, permissions));
  const screens = [...searchScreens(text, permissions), ...searchCustomReports(text, useCustomReports())];
  const isCurrent = text === '' || (search.term === text && !query.isPending && !query.isPlaceholderData);
  return { search, text, query, screenCount: screens.length, items: [...screens, ...records], isCurrent };
}

interface ResultRowProps {
  item: SearchItem;
  startsGroup: boolean;
  isActive: boolean;
  onPress: () => void;
}

function ResultRow({ item, startsGroup, isActive, onPress }: ResultRowProps) {
  return (
    <View ref={isActive ? scrollIntoView : undefined}>
      {startsGroup && (
        <Text role="heading" aria-level={3} variant="overline" style={tw`px-4 pb-1 pt-3`}>
          {item.group}
        </Text>
      )}
      <OptionRow
        label={item.label}
        description={item.description}
        icon={item.icon}
        isActive={isActive}
        trailing={item.amount && <Text weight="medium">{item.amount}</Text>}
        onPress={onPress}
      />
    </View>
  );
}

/** Finds screens on the device, and records and amounts on the server. It is open while mounted. */
export function SearchSheet({ onChoose, onClose }: { onChoose: (item: SearchItem) => void; onClose: () => void }) {
  const isWide = useIsWide();
  const { entities } = useOrganization();
  const scope = useEntityScope();
  const [searchesAllEntities, setSearchesAllEntities] = useState(false);
  const { search, text, query, items, screenCount, isCurrent } = useSearchItems(searchesAllEntities);
  const { activeIndex, onKeyPress } = useActiveOption(items.length, text);

  // Enter can arrive before the records for the typed text. It waits for them rather than choose a stale one.
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const canSubmit = isCurrent || activeIndex < screenCount;
  const completeSubmission = useEffectEvent(() => {
    setSubmittedText(null);
    if (submittedText === text && items[activeIndex]) {
      onChoose(items[activeIndex]);
    }
  });
  useEffect(() => {
    if (submittedText !== null && canSubmit) {
      completeSubmission();
    }
  }, [submittedText, canSubmit]);

  const header = (
    <View style={tw`gap-2`}>
      <SearchField
        placeholder="Name, number, amount or screen"
        value={search.text}
        onChangeText={search.setText}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        blurOnSubmit={!isWide}
        onKeyPress={onKeyPress}
        onSubmitEditing={isWide ? () => setSubmittedText(text) : undefined}
      />
      {!scope.isConsolidated && entities.length > 1 && (
        <View style={tw`flex-row gap-2`}>
          <Chip label={scope.name} isSelected={!searchesAllEntities} onPress={() => setSearchesAllEntities(false)} />
          <Chip label="All entities" isSelected={searchesAllEntities} onPress={() => setSearchesAllEntities(true)} />
        </View>
      )}
    </View>
  );
  return (
    <Sheet title="Search" isOpen onClose={onClose} isPadded={false} isTall width={640} header={header}>
      {items.map((item, index) => (
        <ResultRow
          key={item.key}
          item={item}
          startsGroup={item.group !== items[index - 1]?.group}
          isActive={isWide && index === activeIndex}
          onPress={() => onChoose(item)}
        />
      ))}
      {text !== '' && (
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />} isCompact>
          {() =>
            items.length === 0 &&
            isCurrent && (
              <EmptyState
                isCompact
                icon="magnify"
                title="No results"
                message={`Nothing that you can open matches “${text}”.`}
              />
            )
          }
        </QueryBoundary>
      )}
    </Sheet>
  );
}
