import { memo, useContext, type Ref } from 'react';
import type { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/iconNames';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { tw } from '../tw';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';
import { getAccessibleLabel, GridCellContext } from './GridCellContext';
import { getKeyDownProps } from './keyboard';

export interface TriggerFieldProps extends FieldProps {
  /** Lets a refused form focus the field. */
  triggerRef?: Ref<View>;
}

interface FieldTriggerProps extends TriggerFieldProps {
  valueLabel: string | undefined;
  icon?: IconName;
  onPress: () => void;
  /** Called with a character that is typed while the trigger has focus. */
  onType?: (character: string) => void;
}

/** A field that opens a sheet. */
export const FieldTrigger = memo(function MemoizedFieldTrigger(props: FieldTriggerProps) {
  const { label, valueLabel, placeholder, error, icon = 'chevron-down', isDisabled, onPress, onType } = props;
  const cell = useContext(GridCellContext);
  const isWide = useIsWide();
  const getKeyHandler = (key: string) => {
    if (cell && (key === 'ArrowUp' || key === 'ArrowDown')) {
      return () => cell.handleKey(key);
    }
    return onType && /^\S$/.test(key) && (() => onType(key));
  };
  const accessibleLabel = getAccessibleLabel(label, cell);
  return (
    <FieldFrame {...props}>
      <Touchable
        ref={cell?.registerControl ?? props.triggerRef}
        aria-label={valueLabel ? `${accessibleLabel}: ${valueLabel}` : accessibleLabel}
        disabled={isDisabled}
        onPress={() => onPress()}
        {...getKeyDownProps(getKeyHandler)}
        style={getFieldBoxStyle({ isCell: cell !== null, isFocused: false, error, isDisabled })}
      >
        <Text
          variant={isWide ? 'body' : 'subtitle'}
          weight="regular"
          color={valueLabel ? 'text' : 'placeholder'}
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {valueLabel || (placeholder ?? (cell ? '' : 'Choose'))}
        </Text>
        {!isDisabled && <Icon name={icon} size={cell ? 16 : 20} color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
});
