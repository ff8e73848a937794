import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { KpiKind, type Kpi, type KpiChoice, type KpiSource } from '../../../api/generated/api.schemas';
import { updateKpis } from '../../../api/generated/command-center';
import { FormSheet, IconButton, OptionRow, Text, tw, useZodForm } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { FigurePicker } from './FigurePicker';
import { getKpiDefinition, getSourceKey, KPI_DEFINITIONS, toKpiChoice } from './kpiDisplay';

const schema = z.object({ rows: z.array(z.object({ label: z.string(), choice: z.custom<KpiChoice>() })) });

interface ChosenRowProps {
  label: string;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
}

function ChosenRow({ label, onMoveUp, onMoveDown, onRemove }: ChosenRowProps) {
  return (
    <View style={tw`flex-row items-center border-b border-border`}>
      <Text weight="medium" style={tw`flex-1`}>
        {label}
      </Text>
      <IconButton icon="arrow-up" label={`Move ${label} up`} isDisabled={!onMoveUp} onPress={() => onMoveUp?.()} />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        isDisabled={!onMoveDown}
        onPress={() => onMoveDown?.()}
      />
      <IconButton icon="close" label={`Remove ${label}`} color="textSecondary" onPress={onRemove} />
    </View>
  );
}

/** Adds, removes and orders the member's KPIs. It is open while mounted. */
export function CustomizeKpisSheet({ kpis, onClose }: { kpis: Kpi[]; onClose: () => void }) {
  const { orgId, entityParam } = useEntityScope();
  const form = useZodForm(schema, {
    rows: kpis.map(kpi => ({ label: getKpiDefinition(kpi).label, choice: toKpiChoice(kpi) })),
  });
  const { fields, append, remove, swap } = useFieldArray({ control: form.control, name: 'rows' });
  const figurePicker = useDisclosure();
  const isChosen = (key: string) => fields.some(row => getSourceKey(row.choice.source) === key);
  const availableKinds = Object.values(KpiKind).filter(kind => !isChosen(kind));
  const addKpi = ({ label, source }: { label: string; source: KpiSource }) => {
    if (!isChosen(getSourceKey(source))) {
      append({ label, choice: { source } }, { shouldFocus: false });
    }
  };
  const saveKpis = ({ rows }: z.output<typeof schema>) =>
    updateKpis(orgId, { items: rows.map(row => row.choice) }, { entity: entityParam });

  return (
    <FormSheet
      title="Your KPIs"
      subtitle="Only you see this choice."
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save', onSubmit: saveKpis }]}
    >
      <View>
        {fields.map(({ id, label }, index) => (
          <ChosenRow
            key={id}
            label={label}
            onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
            onMoveDown={index < fields.length - 1 ? () => swap(index, index + 1) : undefined}
            onRemove={() => remove(index)}
          />
        ))}
      </View>
      <View style={tw`-mx-4`}>
        <Text variant="overline" style={tw`px-4 pb-1`}>
          Add
        </Text>
        {availableKinds.map(kind => {
          const { label, formula } = KPI_DEFINITIONS[kind];
          const source = { type: 'built_in', kind } as const;
          return (
            <OptionRow
              key={kind}
              icon="plus"
              color="primary"
              label={label}
              description={formula}
              onPress={() => addKpi({ label, source })}
            />
          );
        })}
        <OptionRow
          icon="plus"
          color="primary"
          label="A custom report figure…"
          description="Any row and column of a report that you can open"
          onPress={figurePicker.open}
        />
      </View>
      <FigurePicker onChoose={addKpi} {...figurePicker.props} />
    </FormSheet>
  );
}
