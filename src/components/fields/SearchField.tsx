import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField({ placeholder = 'Search', ...props }: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      returnKeyType="search"
      // Enter in a search must not submit the form around it.
      onSubmitEditing={undefined}
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            size="small"
            icon="close"
            label="Clear search"
            color="textSecondary"
            isInField
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
