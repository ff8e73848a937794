import { View } from 'react-native';
import type { ReportRow } from '../../../api/generated/api.schemas';
import { Text, Touchable, tw } from '../../../components';
import { formatCompact, formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { BarRow } from './BarRow';
import { MarginPercent } from './rankingColumns';

interface RankingRowProps {
  row: ReportRow;
  currency: string;
  onPress: () => void;
}

export function RankingRow({ row, fullScale, ...props }: RankingRowProps & { fullScale: number }) {
  const format = (amount: string) => formatMoney(amount, props.currency, { decimals: 0 });
  const { change } = row.values;
  return (
    <BarRow
      {...props}
      label={row.label}
      amount={row.values.margin}
      fullScale={fullScale}
      barCaption={change && `${formatCompact(change, { showsPlus: true })} on prior`}
    >
      <View style={tw`flex-row gap-3`}>
        <Text variant="secondary" style={tw`flex-1`}>
          {joinFacts([`Revenue ${format(row.values.revenue)}`, `Costs ${format(row.values.costs)}`])}
        </Text>
        <MarginPercent row={row} variant="secondary" />
      </View>
    </BarRow>
  );
}

/** "Allocate" lies over the row instead of inside it, because one button cannot contain another. */
export function UnassignedRow({
  row,
  noun,
  onAllocate,
  ...props
}: RankingRowProps & { noun: string; onAllocate: () => void }) {
  return (
    <View>
      <BarRow {...props} label={row.label} amount={row.values.margin}>
        <Text variant="secondary" style={tw`pr-20`}>{`Income and overhead with no ${noun}`}</Text>
      </BarRow>
      <Touchable
        onPress={() => onAllocate()}
        hitSlop={4}
        style={tw`absolute bottom-px right-0 min-h-9 justify-center px-4`}
      >
        <Text variant="secondary" weight="medium" color="primary">
          Allocate
        </Text>
      </Touchable>
    </View>
  );
}
