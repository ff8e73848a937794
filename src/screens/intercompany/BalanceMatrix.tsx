import { ScrollView, View } from 'react-native';
import type { Report } from '../../api/generated/api.schemas';
import { Amount, Card, mergeClasses, Text, tw } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';

const CELL_STYLE = 'min-w-26 flex-1 justify-center px-3 py-2.5';

/** A row for each entity that owes, and a column for each that is owed. A phone leaves the row totals out. */
export function BalanceMatrix({ report }: { report: Report }) {
  const isWide = useIsWide();
  const columns = report.columns.filter(column => isWide || column.key !== 'amount');
  const labelStyle = mergeClasses('justify-center py-2.5 pl-4', isWide ? 'w-56' : 'w-32');
  return (
    <Card isPadded={false}>
      <ScrollView horizontal contentContainerStyle={tw`grow`}>
        <View role="table" aria-label="Who owes whom" style={tw`flex-1`}>
          <View role="row" style={tw`flex-row bg-primarySurface`}>
            <View role="columnheader" style={labelStyle}>
              <Text variant="secondary" weight="medium" color="primary">
                {report.labelHeading}
              </Text>
            </View>
            {columns.map(({ key, label }) => (
              <View key={key} role="columnheader" style={tw`${CELL_STYLE}`}>
                <Text
                  variant="secondary"
                  weight="medium"
                  color="primary"
                  align="right"
                  style={!isWide && tw`max-w-21 self-end`}
                >
                  {label}
                </Text>
              </View>
            ))}
          </View>
          {report.rows.map(({ key, label, kind, values }) => {
            const textProps = kind === 'total' ? ({ color: 'onPrimary', weight: 'bold' } as const) : {};
            return (
              <View
                key={key}
                role="row"
                style={mergeClasses('flex-row border-t border-border', kind === 'total' && 'bg-primary')}
              >
                <View role="rowheader" style={labelStyle}>
                  <Text weight="medium" {...textProps}>
                    {label}
                  </Text>
                </View>
                {columns.map(column => (
                  <View
                    key={column.key}
                    role="cell"
                    style={mergeClasses(CELL_STYLE, column.key === key && 'bg-neutralSurface')}
                  >
                    <Amount value={values[column.key]} currency={report.currency} align="right" {...textProps} />
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}
