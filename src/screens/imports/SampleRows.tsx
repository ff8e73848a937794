import { ScrollView, View } from 'react-native';
import type { ImportField, ImportPreview } from '../../api/generated/api.schemas';
import { Card, mergeClasses, Text, tw } from '../../components';

/** The first rows as they were understood. Each column takes the width of its values, and the table scrolls sideways. */
export function SampleRows({ preview, fields }: { preview: ImportPreview; fields: ImportField[] }) {
  const { layout, sampleRows } = preview;
  const columns = layout.columns.filter(column => column.isImported);
  return (
    <Card isPadded={false}>
      <ScrollView horizontal tabIndex={0} aria-label="First rows" role="group" contentContainerStyle={tw`-mb-px grow`}>
        {columns.map(({ index, name, field, isNumeric }) => {
          const align = isNumeric ? 'right' : 'left';
          const cellClasses = 'border-b border-border px-3 py-2';
          return (
            <View key={index} style={tw`max-w-64 grow`}>
              <Text
                variant="secondary"
                weight="medium"
                color="text"
                align={align}
                numberOfLines={1}
                style={mergeClasses(cellClasses, 'bg-primarySurface')}
              >
                {fields.find(({ key }) => key === field)?.label ?? name}
              </Text>
              {sampleRows.map(({ row, values }) => (
                <Text
                  key={row}
                  align={align}
                  color={values[index] ? 'text' : 'placeholder'}
                  numberOfLines={1}
                  style={mergeClasses(cellClasses)}
                >
                  {values[index] || '—'}
                </Text>
              ))}
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
}
