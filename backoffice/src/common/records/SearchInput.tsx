import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoSearch } from 'react-icons/io5';

const DEBOUNCE_MILLISECONDS = 250;
export const MAXIMUM_SEARCH_LENGTH = 100;

interface SearchInputProps {
  label: string;
  value: string;
  /** Called when typing pauses. */
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  // The typed text is shown while the input has focus, and `value` otherwise.
  const [typedText, setTypedText] = useState<string>();
  const submitLater = useDebouncedCallback(onChange, DEBOUNCE_MILLISECONDS);

  return (
    <TextInput
      type="search"
      flex="1 1 240px"
      maw={400}
      styles={{ input: { textOverflow: 'ellipsis' } }}
      aria-label={label}
      placeholder={label}
      maxLength={MAXIMUM_SEARCH_LENGTH}
      leftSection={<IoSearch size={16} aria-hidden />}
      value={typedText ?? value}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        submitLater(currentTarget.value);
      }}
      onBlur={() => {
        submitLater.flush();
        setTypedText(undefined);
      }}
    />
  );
}
