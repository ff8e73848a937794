import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ActionMenu,
  Button,
  Card,
  FormSection,
  Icon,
  IconButton,
  ListRow,
  Text,
  tw,
  type IconName,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { moveItem } from './definitionEdits';
import type { Fault } from './preview';

interface ItemSectionProps<TKind extends string, TItem> {
  title: string;
  icon: IconName;
  /** "row" or "column". */
  noun: string;
  kinds: Record<TKind, { label: string; description: string; icon: IconName }>;
  items: readonly TItem[];
  getName: (item: TItem) => string;
  listFacts: (item: TItem) => readonly ReactNode[];
  fault: Fault | undefined;
  onAdd: (kind: TKind) => void;
  onOpen: (item: TItem) => void;
  onReorder: (items: TItem[]) => void;
}

/** A report's rows or columns, in order. */
export function ItemSection<TKind extends string, TItem extends { key: string; kind: TKind }>(
  props: ItemSectionProps<TKind, TItem>,
) {
  const { title, icon, noun, kinds, items, fault } = props;
  const kindMenu = useDisclosure();
  const kindActions = (Object.keys(kinds) as TKind[]).map(kind => ({
    ...kinds[kind],
    onPress: () => props.onAdd(kind),
  }));

  function renderItem(item: TItem, index: number) {
    const name = props.getName(item);
    const message = fault?.index === index ? fault.message : undefined;
    const renderMoveButton = (direction: 'up' | 'down', targetIndex: number) => (
      <IconButton
        size="small"
        icon={`arrow-${direction}`}
        label={`Move ${name} ${direction}`}
        color="textSecondary"
        isDisabled={!items[targetIndex]}
        onPress={() => props.onReorder(moveItem(items, index, targetIndex))}
      />
    );
    return (
      <ListRow
        key={item.key}
        title={name}
        leading={
          <Icon
            name={message ? 'alert-circle-outline' : kinds[item.kind].icon}
            color={message ? 'danger' : 'primary'}
          />
        }
        facts={
          message
            ? [
                <Text key="fault" variant="secondary" color="dangerText">
                  {message}
                </Text>,
              ]
            : props.listFacts(item)
        }
        isUntruncated={Boolean(message)}
        onPress={() => props.onOpen(item)}
        style={index === items.length - 1 && tw`border-b-0`}
        trailingControl={
          items.length > 1 && (
            <View style={tw`flex-row gap-1`}>
              {renderMoveButton('up', index - 1)}
              {renderMoveButton('down', index + 1)}
            </View>
          )
        }
      />
    );
  }

  return (
    <FormSection {...{ title, icon }}>
      {items.length > 0 && <Card isPadded={false}>{items.map(renderItem)}</Card>}
      <Button label={`Add ${noun}`} icon="plus" variant="secondary" onPress={kindMenu.open} />
      <ActionMenu title={`Add ${noun}`} actions={kindActions} {...kindMenu.props} />
    </FormSection>
  );
}
