import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { StatementParams } from './routes';
import type { Settings } from './settings';
import { TOTAL_KEY } from './vocabulary';

/** Opens a row's own Profit & Loss. `changes` narrow it to one cell, such as a month. */
export function useOpenStatement({ params }: Settings) {
  const navigation = useAppNavigation();
  return useCallback(
    (rowKey: string, changes?: StatementParams) =>
      navigation.push('ProfitStatement', {
        ...params,
        layout: undefined,
        ...changes,
        row: rowKey === TOTAL_KEY ? undefined : rowKey,
      }),
    [navigation, params],
  );
}
