import { InputBox } from './InputBox';
import { InputButton } from './InputButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <InputButton
            icon="close-circle"
            accessibilityLabel="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
