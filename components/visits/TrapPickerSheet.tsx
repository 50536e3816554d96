import { FlashList } from '@shopify/flash-list';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/forms';
import { ListCell } from '@/components/layout';
import { BottomSheet } from '@/components/modals';
import {
  Button,
  GroupedItem,
  NoResultsState,
  SectionHeader,
} from '@/components/ui';
import { spacing } from '@/theme';
import { groupBy } from '@/utils/collections';
import { formatNumber } from '@/utils/formatText';
import { sortNaturally } from '@/utils/naturalOrder';
import { createSearchIndex } from '@/utils/search';
import type { TrapOption } from '@/utils/visits/visitDraft';

interface TrapPickerSheetProps extends PropsWithChildren {
  options: readonly TrapOption[];
  selectedCount: number;
  areAllSelected: (options: readonly TrapOption[]) => boolean;
  /** The buttons act on the traps that match the search. */
  renderBulkButtons: (options: readonly TrapOption[]) => ReactNode;
  renderOption: (option: TrapOption) => ReactNode;
  onSelect: (options: readonly TrapOption[], isSelected: boolean) => void;
  onClose: () => void;
}

type Row =
  | { type: 'site'; key: string; name: string; options: readonly TrapOption[] }
  | {
      type: 'trap';
      key: string;
      option: TrapOption;
      isFirst: boolean;
      isLast: boolean;
    };

const NO_SITE_NAME = 'No site';
const NO_SCROLL_ANCHORING = { disabled: true };

function createTrapRows(options: readonly TrapOption[]): Row[] {
  return options.map((option, index) => ({
    type: 'trap',
    key: option.id,
    option,
    isFirst: index === 0,
    isLast: index === options.length - 1,
  }));
}

function createRows(options: readonly TrapOption[]): Row[] {
  if (!options.some(option => option.siteName)) return createTrapRows(options);
  const groups = [...groupBy(options, option => option.siteName)];
  // The highest code unit sorts the traps without a site last.
  return sortNaturally(groups, ([name]) => name ?? '\uffff').flatMap(
    ([name = NO_SITE_NAME, siteOptions]): Row[] => [
      { type: 'site', key: `site:${name}`, name, options: siteOptions },
      ...createTrapRows(siteOptions),
    ]
  );
}

/** Lists every trap, by site. Children are sheets that open on top: iOS needs them nested. */
export function TrapPickerSheet({
  options,
  selectedCount,
  areAllSelected,
  renderBulkButtons,
  renderOption,
  onSelect,
  onClose,
  children,
}: TrapPickerSheetProps) {
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () =>
      createSearchIndex(options, ({ label, typeName, siteName, trap }) => [
        label,
        typeName,
        siteName,
        trap?.locationNote,
        trap?.hardwareId,
      ]),
    [options]
  );
  const matches = useMemo(() => searchOptions(query), [searchOptions, query]);
  const rows = useMemo(() => createRows(matches), [matches]);

  function renderRow({ item: row }: { item: Row }) {
    if (row.type === 'trap') {
      return (
        <GroupedItem isFirst={row.isFirst} isLast={row.isLast}>
          {renderOption(row.option)}
        </GroupedItem>
      );
    }
    const isSelected = areAllSelected(row.options);
    const verb = isSelected ? 'Clear' : 'Select';
    return (
      <SectionHeader
        title={row.name}
        action={
          <Button
            variant="text"
            label={`${verb} ${formatNumber(row.options.length)}`}
            accessibilityLabel={`${verb} the traps of ${row.name}`}
            onPress={() => onSelect(row.options, !isSelected)}
          />
        }
      />
    );
  }

  return (
    <BottomSheet
      hasList
      title={`Traps · ${formatNumber(selectedCount)} of ${formatNumber(options.length)}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          {children}
        </>
      }
    >
      <SearchField label="Search traps" query={query} onChange={setQuery} />
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={
          <>{matches.length > 0 && renderBulkButtons(matches)}</>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<NoResultsState query={query} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
