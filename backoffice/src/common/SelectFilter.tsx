import { Combobox, Group, ScrollArea, useCombobox } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';

import { FilterPill } from './FilterPill';

export interface FilterOption {
  value: string;
  label: string;
}

interface SelectFilterProps {
  label: string;
  options: FilterOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  /** The text of the choice that clears the filter. Defaults to "All". */
  defaultLabel?: string;
}

const MINIMUM_SEARCHABLE_OPTION_COUNT = 8;
const MAXIMUM_VISIBLE_OPTION_COUNT = 100;

function normalize(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function SelectFilter(props: SelectFilterProps): ReactNode {
  const { t } = useTranslation();
  const { label, value = '', onChange, defaultLabel = t('filters.all') } = props;
  const [search, setSearch] = useState('');
  const isSearchable = props.options.length >= MINIMUM_SEARCHABLE_OPTION_COUNT;
  const combobox = useCombobox({
    onDropdownOpen: () => isSearchable && combobox.focusSearchInput(),
    onDropdownClose: (source) => {
      setSearch('');
      combobox.resetSelectedOption();
      if (source === 'keyboard') combobox.focusTarget();
    },
  });

  const options = [{ value: '', label: defaultLabel }, ...props.options];
  const normalizedSearch = normalize(search.trim());
  const visibleOptions = combobox.dropdownOpened
    ? options
        .filter((option) => normalize(option.label).includes(normalizedSearch))
        .slice(0, MAXIMUM_VISIBLE_OPTION_COUNT)
    : [];

  function submitOption(optionValue: string): void {
    onChange(optionValue || undefined);
    combobox.closeDropdown('keyboard');
  }

  return (
    <Combobox store={combobox} width={260} position="bottom-start" onOptionSubmit={submitOption}>
      <Combobox.Target targetType="button" withAriaAttributes={false}>
        <FilterPill
          label={label}
          valueLabel={options.find((option) => option.value === value)?.label ?? '…'}
          isActive={value !== ''}
          aria-haspopup="listbox"
          aria-expanded={combobox.dropdownOpened}
          onClick={() => combobox.toggleDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        {isSearchable && (
          <Combobox.Search
            value={search}
            onChange={(event) => setSearch(event.currentTarget.value)}
            placeholder={t('filters.search')}
            aria-label={t('filters.search')}
            variant="unstyled"
            radius={0}
          />
        )}
        <ScrollArea.Autosize mah={300} type="auto">
          <Combobox.Options aria-label={label}>
            {visibleOptions.map((option) => (
              <Combobox.Option key={option.value} value={option.value}>
                <Group justify="space-between" wrap="nowrap">
                  {option.label}
                  {option.value === value && <IoCheckmark aria-hidden />}
                </Group>
              </Combobox.Option>
            ))}
          </Combobox.Options>
          {visibleOptions.length === 0 && <Combobox.Empty>{t('filters.noMatch')}</Combobox.Empty>}
        </ScrollArea.Autosize>
      </Combobox.Dropdown>
    </Combobox>
  );
}
