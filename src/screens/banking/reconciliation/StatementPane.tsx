import { useState } from 'react';
import { Platform, View } from 'react-native';
import type { Reconciliation } from '../../../api/generated/api.schemas';
import { getListItems, Text, tw, type Action } from '../../../components';
import { useKeyboardShortcuts } from '../../../hooks/useKeyboardShortcuts';
import { AcceptAllBanner, useAcceptAll } from '../lines/AcceptAll';
import { BankLineCard } from '../lines/BankLineCard';
import { EMPTY_LINE_STATES, useBankLines } from '../lines/useBankLines';
import { useLineActions } from '../lines/useLineActions';
import { PaneList } from './PaneList';

const SHORTCUT_LABELS = {
  unmatched: { '↑ ↓': 'Move', M: 'Match', F: 'Find', C: 'Categorize', T: 'Transfer', A: 'Accept all' },
  matched: { '↑ ↓': 'Move', U: 'Unmatch' },
};

function ShortcutLegend({ labels }: { labels: Record<string, string> }) {
  return (
    <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1 border-t border-border bg-surface px-4 py-2`}>
      {Object.entries(labels).map(([keys, label]) => (
        <View key={keys} style={tw`flex-row items-center gap-1.5`}>
          <Text variant="caption" weight="bold" color="primary" style={tw`rounded bg-primarySurface px-1.5 py-0.5`}>
            {keys}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

interface StatementPaneProps {
  reconciliation: Reconciliation;
  status: keyof typeof SHORTCUT_LABELS;
  hasShortcuts?: boolean;
}

/** The bank's lines up to the statement date. */
export function StatementPane({ reconciliation, status, hasShortcuts }: StatementPaneProps) {
  const { bankAccountId, periodEnd, allowedActions } = reconciliation;
  const { query, unambiguousCount } = useBankLines(bankAccountId, { status, to: periodEnd });
  const lineActions = useLineActions();
  const acceptAll = useAcceptAll(bankAccountId, unambiguousCount, periodEnd);
  const [chosenIndex, setChosenIndex] = useState(0);
  const lines = getListItems(query.data);
  const usesKeyboard = hasShortcuts && Platform.OS === 'web' && allowedActions.includes('edit') && lines.length > 0;
  // A line that is matched leaves the list, and the next one takes its index.
  const activeIndex = usesKeyboard ? Math.min(chosenIndex, lines.length - 1) : undefined;

  function buildShortcuts(index: number) {
    const { accept, find, categorize, transfer, release } = lineActions.getActions(lines[index]);
    const getHandler = (action: Action | undefined) =>
      action?.isBusy || query.isRefetching ? undefined : action?.onPress;
    return {
      arrowup: () => setChosenIndex(Math.max(index - 1, 0)),
      arrowdown: () => setChosenIndex(Math.min(index + 1, lines.length - 1)),
      m: getHandler(accept),
      f: getHandler(find),
      c: getHandler(categorize),
      t: getHandler(transfer),
      u: getHandler(release),
      a: acceptAll.confirm,
    };
  }
  useKeyboardShortcuts(activeIndex === undefined ? {} : buildShortcuts(activeIndex));

  return (
    <>
      <AcceptAllBanner acceptAll={acceptAll} />
      <PaneList
        query={query}
        empty={EMPTY_LINE_STATES[status]}
        activeIndex={activeIndex}
        renderItem={(line, index) => (
          <View style={tw`px-4 pt-3`}>
            <BankLineCard line={line} actions={lineActions.getActions(line)} isActive={index === activeIndex} />
          </View>
        )}
      />
      {usesKeyboard && <ShortcutLegend labels={SHORTCUT_LABELS[status]} />}
      {lineActions.sheet}
      {acceptAll.dialog}
    </>
  );
}
