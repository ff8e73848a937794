import { useQuery, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isApiError } from '../../api/ApiError';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearch } from '../../hooks/useSearch';
import { matchesSearch } from '../../utils/text';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { ListSkeleton } from '../feedback/Skeleton';
import { SearchField } from '../fields/SearchField';
import { QueryBoundary } from '../frames/QueryBoundary';
import { OFFLINE_REASON } from '../primitives/Button';
import { tw } from '../tw';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetVisibility } from './sheetTypes';
import { useActiveOption } from './useActiveOption';
import { useAsyncAction } from './useAsyncAction';

/** Where a picker's options come from. Declare one per resource, in a hook beside the resource's screens. */
export interface PickerSource<TOption extends Option = Option> {
  /** Must identify the organization, entity and filters. The search term is appended. */
  queryKey: QueryKey;
  searchOptions: (term: string | undefined, signal: AbortSignal) => Promise<TOption[]>;
  /** Offers "Create …" for a name without an exact match. Resolve to undefined when nothing was created. */
  createOption?: (name: string) => Promise<TOption | undefined>;
  /** A form that `createOption` opens. The picker renders it, because iOS presents one modal per parent. */
  createSheet?: ReactNode;
}

export interface PickerSheetProps<TOption extends Option> extends SheetVisibility {
  title: string;
  source: PickerSource<TOption>;
  value: Option | null | undefined;
  onChange: (option: TOption | null) => void;
  /** The label of a row that reports null, such as "No job" or "All customers". */
  clearLabel?: string;
  initialSearchText?: string;
}

/** Without a connection, a search runs over the cached options. Prefetch it without `term` to fill that cache. */
export function getPickerQuery<TOption extends Option>(
  client: QueryClient,
  source: PickerSource<TOption>,
  term?: string,
) {
  const getQueryKey = (searchTerm = '') => [...source.queryKey, 'picker', searchTerm];
  function searchCachedOptions(error: unknown) {
    const options = client.getQueryData<TOption[]>(getQueryKey());
    if (!term || !options || !isApiError(error) || !error.isConnectionFailure) {
      throw error;
    }
    return options.filter(({ label, description = '' }) => matchesSearch(`${label} ${description}`, term));
  }
  return {
    queryKey: getQueryKey(term),
    queryFn: ({ signal }: { signal: AbortSignal }) => source.searchOptions(term, signal).catch(searchCachedOptions),
  };
}

function usePicker<TOption extends Option>({
  source,
  onChange,
  onClose,
  initialSearchText,
}: PickerSheetProps<TOption>) {
  const search = useSearch(initialSearchText);
  const creation = useAsyncAction();
  const query = useQuery(getPickerQuery(useQueryClient(), source, search.term));
  const name = search.text.trim();
  const options = query.data ?? [];
  const isCurrent = query.data !== undefined && (search.term ?? '') === name;
  const hasExactMatch = options.some(option => option.label.toLowerCase() === name.toLowerCase());
  const canCreate = Boolean(source.createOption) && name !== '' && isCurrent && !hasExactMatch;
  const chooseOption = (option: TOption | null) => {
    onChange(option);
    onClose();
  };
  const createOption = () =>
    creation.runAction(async () => {
      const option = await source.createOption?.(name);
      if (option) {
        chooseOption(option);
      }
    });
  const { activeIndex, onKeyPress } = useActiveOption(options.length + (canCreate ? 1 : 0), name);

  // Enter can arrive before the results for the typed text. It waits for them rather than choose a stale option.
  const [submittedName, setSubmittedName] = useState<string | null>(null);
  const completeSubmission = useEffectEvent(() => {
    setSubmittedName(null);
    const option = options[activeIndex];
    if (submittedName === name && option && !option.disabledReason) {
      chooseOption(option);
    }
  });
  useEffect(() => {
    if (submittedName !== null && isCurrent) {
      completeSubmission();
    }
  }, [submittedName, isCurrent]);
  const submitSearch = () => (canCreate && activeIndex === options.length ? createOption() : setSubmittedName(name));

  return {
    search,
    query,
    name,
    options,
    canCreate,
    creation,
    activeIndex,
    onKeyPress,
    submitSearch,
    chooseOption,
    createOption,
  };
}

function OpenPickerSheet<TOption extends Option>(props: PickerSheetProps<TOption>) {
  const { title, value, clearLabel, source, onClose } = props;
  const isWide = useIsWide();
  const { isOnline } = useConnectionStatus();
  const picker = usePicker(props);
  const { search, name, options, creation } = picker;
  const header = (
    <View style={tw`gap-2`}>
      <SearchField
        placeholder={source.createOption ? 'Search or type a new name' : 'Search'}
        value={search.text}
        onChangeText={search.setText}
        autoFocus={isWide}
        onKeyPress={picker.onKeyPress}
        onSubmitEditing={isWide ? picker.submitSearch : undefined}
      />
      {creation.errorMessage && <Banner isInset tone="danger" message={creation.errorMessage} />}
    </View>
  );
  return (
    <Sheet title={title} isOpen onClose={onClose} isPadded={false} isTall header={header}>
      {clearLabel && name === '' && (
        <OptionRow role="radio" label={clearLabel} isSelected={!value} onPress={() => picker.chooseOption(null)} />
      )}
      <QueryBoundary query={picker.query} skeleton={<ListSkeleton rowCount={5} />} isCompact>
        {() =>
          options.map((option, index) => (
            <OptionRow
              key={option.value}
              role="radio"
              label={option.label}
              description={option.description}
              icon={option.icon}
              disabledReason={option.disabledReason}
              isSelected={option.value === value?.value}
              isActive={isWide && index === picker.activeIndex}
              onPress={() => picker.chooseOption(option)}
            />
          ))
        }
      </QueryBoundary>
      {picker.canCreate && (
        <OptionRow
          icon="plus"
          color="primary"
          label={`Create “${name}”`}
          isDisabled={creation.isBusy}
          disabledReason={isOnline ? undefined : OFFLINE_REASON}
          isActive={isWide && picker.activeIndex === options.length}
          onPress={picker.createOption}
        />
      )}
      {picker.query.data?.length === 0 && !picker.canCreate && (
        <EmptyState
          isCompact
          icon="magnify"
          title={name ? 'No matches' : 'Nothing to choose yet'}
          message={source.createOption && !name ? 'Type a name to create the first one.' : undefined}
        />
      )}
      {source.createSheet}
    </Sheet>
  );
}

/** Chooses a record by searching on the server. */
export function PickerSheet<TOption extends Option>(props: PickerSheetProps<TOption>) {
  return props.isOpen ? <OpenPickerSheet {...props} /> : null;
}
