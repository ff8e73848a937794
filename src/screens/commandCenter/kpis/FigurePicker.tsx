import type { CustomReport, KpiSource } from '../../../api/generated/api.schemas';
import { getListCustomReportsQueryKey, listCustomReports } from '../../../api/generated/custom-reports';
import { PickerSheet, type Option, type PickerSource } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { joinFacts, matchesSearch } from '../../../utils/text';
import { getColumnName } from '../../customReports/vocabulary';
import { getSourceKey } from './kpiDisplay';

const MAX_OPTION_COUNT = 50;

export interface FigureOption extends Option {
  source: KpiSource;
}

function listFigures({ id, name, definition: { rows, columns } }: CustomReport): FigureOption[] {
  const figureRows = rows.filter(row => row.kind !== 'heading' && !row.isHidden);
  return figureRows.flatMap(row =>
    columns.map(column => {
      const source = { type: 'custom', reportId: id, rowKey: row.key, columnKey: column.key } as const;
      return {
        value: getSourceKey(source),
        label: row.label,
        description: joinFacts([name, getColumnName(column)]),
        source,
      };
    }),
  );
}

interface FigurePickerProps {
  isOpen: boolean;
  onClose: () => void;
  onChoose: (option: FigureOption) => void;
}

/** Chooses a row and column of any custom report that the member can open. */
export function FigurePicker({ onChoose, ...visibility }: FigurePickerProps) {
  const { orgId } = useOrganization();
  const source: PickerSource<FigureOption> = {
    queryKey: [...getListCustomReportsQueryKey(orgId), 'figures'],
    async searchOptions(term = '', signal) {
      const { items } = await listCustomReports(orgId, undefined, signal);
      const figures = items.flatMap(listFigures);
      return figures
        .filter(figure => matchesSearch(`${figure.label} ${figure.description}`, term))
        .slice(0, MAX_OPTION_COUNT);
    },
  };
  return (
    <PickerSheet
      title="Custom report figure"
      source={source}
      value={null}
      onChange={option => option && onChoose(option)}
      {...visibility}
    />
  );
}
