import { IconButton } from '../../../components';
import type { ItemSheetProps } from './itemSheetProps';
import type { DefinitionPart } from './preview';

export function RemoveButton({
  part,
  item,
  definition,
  onChange,
  onClose,
}: ItemSheetProps<{ key: string }> & { part: DefinitionPart }) {
  const items: { key: string }[] = definition[part];
  if (!items.some(({ key }) => key === item.key)) {
    return null;
  }
  const removeItem = () => {
    onChange({ ...definition, [part]: items.filter(({ key }) => key !== item.key) });
    onClose();
  };
  const label = part === 'rows' ? 'Remove row' : 'Remove column';
  return <IconButton icon="trash-can-outline" label={label} color="danger" onPress={removeItem} />;
}
