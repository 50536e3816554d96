import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import { SearchField } from '@/components/forms';
import { ListCell } from '@/components/layout';
import {
  GroupedItem,
  ListGroup,
  ListRow,
  NoResultsState,
  SelectionMark,
  type IconName,
} from '@/components/ui';
import type { Tone } from '@/theme';
import { createSearchIndex } from '@/utils/search';

import { BottomSheet } from './BottomSheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  selectedValue?: Value;
  /** Shown while there are no options. */
  emptyContent?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Picks one option and closes. A long list is searchable and virtualized. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  emptyContent,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () =>
      createSearchIndex(options, option => [option.label, option.description]),
    [options]
  );

  const renderOption = (option: SheetOption<Value>) => (
    <ListRow
      key={String(option.value)}
      role="radio"
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      tone={option.tone}
      isChecked={option.value === selectedValue}
      trailing={
        <SelectionMark
          shape="radio"
          isSelected={option.value === selectedValue}
        />
      }
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        {options.length > 0 ? (
          <ListGroup>{options.map(renderOption)}</ListGroup>
        ) : (
          emptyContent
        )}
      </BottomSheet>
    );
  }

  const matches = searchOptions(query);
  return (
    <BottomSheet hasList title={title} onClose={onClose}>
      <SearchField label="Search" query={query} onChange={setQuery} />
      <FlashList
        CellRendererComponent={ListCell}
        data={matches}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoResultsState query={query} />}
        renderItem={({ item, index }) => (
          <GroupedItem
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            {renderOption(item)}
          </GroupedItem>
        )}
      />
    </BottomSheet>
  );
}
