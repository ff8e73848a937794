import type { CommandCenter, KeyFigure } from '../../api/generated/api.schemas';
import { CardGrid, KpiTile, StatTile } from '../../components';
import type { ColorName } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatShortDate, toDate } from '../../utils/dates';
import { formatMoney, formatNumber, formatPercent, isNegative, isZero } from '../../utils/money';

interface Tile {
  label: string;
  value: string;
  /** As in "+4.2%" or "No change". */
  change: string;
  /** What the figure is compared with, as in "31 Dec". Absent when it has no comparison. */
  basis?: string;
  captionColor?: ColorName;
  color: 'navy' | 'green' | 'purple';
  trend: string[];
  onPress: () => void;
}

function formatChange({ change }: KeyFigure, format: (change: string) => string): string {
  return change && !isZero(change) ? format(change) : 'No change';
}

function describeMarginChange(margin: KeyFigure): Pick<Tile, 'change' | 'basis' | 'captionColor'> {
  if (!margin.change) {
    return { change: margin.value ? 'This month' : 'No revenue', basis: undefined };
  }
  const change = formatChange(margin, points => `${formatNumber(points, { decimals: 1, showsPlus: true })} pts`);
  return isZero(margin.change)
    ? { change }
    : { change, captionColor: isNegative(margin.change) ? 'danger' : 'success' };
}

function useTiles(figures: CommandCenter): Tile[] {
  const navigation = useAppNavigation();
  const { currency, range, priorRange, priorDate, netIncome, grossMargin } = figures;
  const formatWholeMoney = (amount: string, showsPlus = false) =>
    formatMoney(amount, currency, { decimals: 0, showsPlus });
  const reportParams = { ...range, compare: 'prior_period' };

  const describeBalance = (label: string, figure: KeyFigure, color: Tile['color']): Tile => ({
    label,
    value: formatWholeMoney(figure.value ?? '0'),
    change: formatChange(figure, change =>
      figure.changePercent ? formatPercent(figure.changePercent, { showsPlus: true }) : formatWholeMoney(change, true),
    ),
    basis: formatShortDate(priorDate, toDate(priorDate)),
    color,
    trend: figure.trend,
    onPress: () => navigation.push('BalanceSheet', reportParams),
  });
  const lastPriorDay = formatShortDate(priorRange.to, toDate(priorRange.to));
  const incomeTile = {
    basis: priorRange.from === priorRange.to ? lastPriorDay : `1–${lastPriorDay}`,
    color: 'green',
    onPress: () => navigation.push('ProfitAndLoss', reportParams),
  } as const;

  return [
    describeBalance('Cash', figures.cash, 'navy'),
    {
      ...incomeTile,
      label: 'Net income MTD',
      value: formatWholeMoney(netIncome.value ?? '0'),
      change: formatChange(netIncome, change => formatWholeMoney(change, true)),
      trend: netIncome.trend,
    },
    describeBalance('Receivables', figures.receivables, 'navy'),
    describeBalance('Payables', figures.payables, 'purple'),
    {
      ...incomeTile,
      label: 'Gross margin',
      value: formatPercent(grossMargin.value),
      ...describeMarginChange(grossMargin),
      trend: grossMargin.trend,
    },
  ];
}

export function KeyFigureTiles({ figures }: { figures: CommandCenter }) {
  const tiles = useTiles(figures).map(tile =>
    figures.hasEntries ? tile : { ...tile, change: 'No entries yet', basis: undefined, trend: [] },
  );
  const darkTileCount = useIsWide() ? tiles.length : 2;
  const renderDarkTile = ({ change, basis, ...tile }: Tile) => (
    <KpiTile key={tile.label} {...tile} caption={basis ? `${change} vs ${basis}` : change} />
  );
  const renderLightTile = (tile: Tile) => <StatTile key={tile.label} {...tile} caption={tile.change} />;
  return (
    <>
      <CardGrid minItemWidth={140}>{tiles.slice(0, darkTileCount).map(renderDarkTile)}</CardGrid>
      {darkTileCount < tiles.length && (
        <CardGrid minItemWidth={100}>{tiles.slice(darkTileCount).map(renderLightTile)}</CardGrid>
      )}
    </>
  );
}
