import { Combobox, Group, ScrollArea, useCombobox } from '@mantine/core';
import { useUncontrolled } from '@mantine/hooks';
import type { ReactNode } from 'react';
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
  /** For options that the server searches: they are shown as given, and may lack `value`. */
  onSearchChange?: (search: string) => void;
  valueLabel?: string;
}

const MINIMUM_SEARCHABLE_OPTION_COUNT = 8;
const MAXIMUM_VISIBLE_OPTION_COUNT = 100;
const MAXIMUM_SEARCH_LENGTH = 200;

function normalize(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function filterOptions(options: FilterOption[], search: string): FilterOption[] {
  const normalizedSearch = normalize(search.trim());
  return options
    .filter(({ label }) => normalize(label).includes(normalizedSearch))
    .slice(0, MAXIMUM_VISIBLE_OPTION_COUNT);
}

export function SelectFilter(props: SelectFilterProps): ReactNode {
  const { t } = useTranslation();
  const { label, value = '', onChange, onSearchChange, defaultLabel = t('filters.all') } = props;
  const [search, setSearch] = useUncontrolled({ defaultValue: '', onChange: onSearchChange });
  const isSearchable =
    onSearchChange !== undefined || props.options.length >= MINIMUM_SEARCHABLE_OPTION_COUNT;
  const combobox = useCombobox({
    onDropdownOpen: () => isSearchable && combobox.focusSearchInput(),
    onDropdownClose: (source) => {
      setSearch('');
      combobox.resetSelectedOption();
      if (source === 'keyboard') combobox.focusTarget();
    },
  });

  const defaultOption = { value: '', label: defaultLabel };
  const selected = [defaultOption, ...props.options].find((option) => option.value === value);
  const matches = onSearchChange ? props.options : filterOptions(props.options, search);
  const options = search ? matches : [defaultOption, ...matches];
  const visibleOptions = combobox.dropdownOpened ? options : [];

  function submitOption(optionValue: string): void {
    onChange(optionValue || undefined);
    combobox.closeDropdown('keyboard');
  }

  return (
    <Combobox store={combobox} width={260} position="bottom-start" onOptionSubmit={submitOption}>
      <Combobox.Target targetType="button" withAriaAttributes={false}>
        <FilterPill
          label={label}
          valueLabel={selected?.label ?? props.valueLabel ?? '…'}
          isActive={value !== ''}
          data-all={(value === '' && !props.defaultLabel) || undefined}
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
            aria-label={`${t('filters.search')}: ${label}`}
            variant="default"
            radius={0}
            maxLength={MAXIMUM_SEARCH_LENGTH}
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
