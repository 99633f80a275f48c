import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './InputBox.js';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="textSecondary"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <InputBox
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}
