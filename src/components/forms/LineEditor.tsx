import { useMemo, useState, type ReactNode } from 'react';
import {
  get,
  useFieldArray,
  useFormState,
  useWatch,
  type FieldArray,
  type FieldArrayPath,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Banner } from '../feedback/Banner';
import { ActionRow } from '../layout/ActionBar';
import { ListRow, type ListRowContent } from '../lists/ListRow';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { SectionHeading } from '../primitives/SectionHeading';
import { Text } from '../primitives/Text';
import { Sheet } from '../sheets/Sheet';
import { tw } from '../tw';
import { AmountCellWidthProvider } from './GridColumnView';
import { LineGrid, type LineColumn } from './LineGrid';

const MAX_LINE_COUNT = 1000;

interface LineEditorProps<TValues extends FieldValues, TOutput, TName extends FieldArrayPath<TValues>> {
  form: UseFormReturn<TValues, unknown, TOutput>;
  name: TName;
  /** Memoize these if the parent re-renders while the user types. */
  columns: readonly (LineColumn | false)[];
  createLine: () => FieldArray<TValues, TName>;
  /** The phone's row for a line. The line may be incomplete. */
  describeLine: (line: FieldArray<TValues, TName>, index: number) => ListRowContent;
  title?: string;
  addLabel?: string;
  minLineCount?: number;
  /** Lines can be edited, but neither added nor removed. */
  isCountFixed?: boolean;
  /** Beside the grid's heading on a wide screen. */
  gridControls?: ReactNode;
}

/** The first message in a react-hook-form error tree. */
function findErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) {
    return undefined;
  }
  if ('message' in errors && typeof errors.message === 'string') {
    return errors.message;
  }
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}

interface LineRowProps<TValues extends FieldValues, TOutput, TName extends FieldArrayPath<TValues>>
  extends LineEditorProps<TValues, TOutput, TName> {
  index: number;
  onPress: () => void;
}

function LineRow<TValues extends FieldValues, TOutput, TName extends FieldArrayPath<TValues>>(
  props: LineRowProps<TValues, TOutput, TName>,
) {
  const { form, index, describeLine, onPress } = props;
  const name = `${props.name}.${index}` as FieldPath<TValues>;
  // The watch only triggers renders: for one render after a removal, its value belongs to the row's previous index.
  useWatch({ control: form.control, name });
  const line = form.getValues(name) as FieldArray<TValues, TName> | undefined;
  const errorMessage = findErrorMessage(get(useFormState({ control: form.control, name }).errors, name));
  if (!line) {
    return null;
  }
  const content = describeLine(line, index);
  const facts = errorMessage
    ? [
        <Text key="error" color="danger">
          {errorMessage}
        </Text>,
      ]
    : content.facts;
  return <ListRow {...content} facts={facts} onPress={onPress} />;
}

/** An error about the lines as a whole, such as too few of them. */
function LinesError<TValues extends FieldValues, TOutput>(props: {
  form: UseFormReturn<TValues, unknown, TOutput>;
  name: string;
}) {
  const name = props.name as FieldPath<TValues>;
  const error = get(useFormState({ control: props.form.control, name }).errors, name) as FieldError | undefined;
  const message = error?.root?.message ?? error?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}

interface LineSheetProps {
  index: number;
  columns: readonly LineColumn[];
  onDone: () => void;
  onRemove: (() => void) | undefined;
  onClose: () => void;
}

function LineSheet({ index, columns, onDone, onRemove, onClose }: LineSheetProps) {
  const footer = (
    <ActionRow
      actions={[
        onRemove && { label: 'Remove', variant: 'dangerOutline', onPress: onRemove },
        { label: 'Done', onPress: onDone },
      ]}
    />
  );
  return (
    <Sheet title={`Line ${index + 1}`} isOpen onClose={onClose} footer={footer}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {columns.map(column => (
          <View key={column.key} style={column.isHalfWidth ? tw`w-2/5 grow` : tw`w-full`}>
            {column.render(index)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** The lines of a form: rows with an edit sheet on a phone, and a keyboard-driven grid on a wide screen. */
export function LineEditor<TValues extends FieldValues, TOutput, TName extends FieldArrayPath<TValues>>(
  props: LineEditorProps<TValues, TOutput, TName>,
) {
  const { form, name, createLine, isCountFixed, title = 'Lines', addLabel = 'Add line', minLineCount = 1 } = props;
  const isWide = useIsWide();
  const { fields, append, remove } = useFieldArray({ control: form.control, name, keyName: 'lineKey' });
  const [editedIndex, setEditedIndex] = useState<number>();
  const columns = useMemo(() => props.columns.filter(column => column !== false), [props.columns]);
  const canRemove = !isCountFixed && fields.length > minLineCount;
  const canAdd = fields.length < MAX_LINE_COUNT;
  const closeSheet = () => setEditedIndex(undefined);

  function addLine() {
    if (canAdd && !isCountFixed) {
      append(createLine(), { shouldFocus: false });
      setEditedIndex(isWide ? undefined : fields.length);
    }
  }

  const heading = <SectionHeading icon="format-list-bulleted" title={`${title} (${fields.length})`} />;
  const addAction = {
    label: addLabel,
    icon: 'plus',
    onPress: addLine,
    disabledReason: canAdd ? undefined : 'The limit is 1,000 lines.',
  } as const;

  if (isWide) {
    return (
      <View style={tw`gap-2`}>
        <View style={tw`min-h-8 flex-row items-center gap-4`}>
          <View style={tw`flex-1`}>{heading}</View>
          {props.gridControls}
        </View>
        <Card isPadded={false}>
          <AmountCellWidthProvider control={form.control} name={name as FieldPath<TValues>}>
            <LineGrid
              columns={columns}
              lineKeys={fields.map(field => field.lineKey)}
              canRemove={canRemove}
              onRemove={remove}
              onAdd={addLine}
            />
          </AmountCellWidthProvider>
          <LinesError form={form} name={name} />
          {!isCountFixed && (
            <View style={tw`flex-row items-center justify-between gap-4 border-t border-border py-1 pl-2 pr-4`}>
              <Button {...addAction} variant="text" size="small" />
              <Text variant="caption">Tab: next field · Up and Down: change line · Enter: next or new line</Text>
            </View>
          )}
        </Card>
      </View>
    );
  }
  return (
    <View>
      <View style={tw`border-b border-border px-4 py-2`}>{heading}</View>
      {fields.map((field, index) => (
        <LineRow key={field.lineKey} {...props} index={index} onPress={() => setEditedIndex(index)} />
      ))}
      <LinesError form={form} name={name} />
      {!isCountFixed && <Button {...addAction} variant="secondary" style={tw`mx-4 my-3`} />}
      {editedIndex !== undefined && (
        <LineSheet
          index={editedIndex}
          columns={columns}
          onClose={closeSheet}
          onDone={async () => (await form.trigger(`${name}.${editedIndex}` as FieldPath<TValues>)) && closeSheet()}
          onRemove={
            canRemove
              ? () => {
                  closeSheet();
                  remove(editedIndex);
                }
              : undefined
          }
        />
      )}
    </View>
  );
}
