import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import ListRow from './ListRow';
import OptionRow from './OptionRow';
import SearchBox from './SearchBox';

const MIN_SEARCHABLE_OPTION_COUNT = 7;

export default function OptionList({
  options,
  selectedValues,
  onSelect,
  optionRole,
  allowCustomValue = false,
  emptyMessage = 'Nothing to choose from yet.',
}) {
  const [query, setQuery] = useState('');
  const typedValue = query.trim();
  const searchText = typedValue.toLowerCase();
  const matches = options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(searchText),
  );
  const offersTypedValue =
    allowCustomValue &&
    typedValue !== '' &&
    !options.some(({ label }) => label.toLowerCase() === searchText);

  return (
    <>
      {(allowCustomValue || options.length >= MIN_SEARCHABLE_OPTION_COUNT) && (
        <SearchBox
          label={allowCustomValue ? 'Search or type your own' : 'Search'}
          value={query}
          onChangeText={setQuery}
          style={styles.searchBox}
        />
      )}
      {matches.map((option) => (
        <OptionRow
          key={String(option.value)}
          role={optionRole}
          title={option.label}
          subtitle={option.description}
          selected={selectedValues.includes(option.value)}
          onPress={() => onSelect(option.value)}
        />
      ))}
      {offersTypedValue && (
        <ListRow
          icon="plus"
          color="accent"
          title={`Use “${typedValue}”`}
          trailing={null}
          onPress={() => onSelect(typedValue)}
        />
      )}
      {matches.length === 0 && !offersTypedValue && (
        <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
          {typedValue === '' ? emptyMessage : `No matches for “${typedValue}”.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBox: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  emptyMessage: { padding: spacing.lg },
});
