import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Divider, QueryState } from '../../../../components';
import { MIN_SEARCH_LENGTH, useLocationSearch } from '../../../../hooks/area';
import { useDebouncedValue } from '../../../../hooks/debounce';
import { createStyles } from '../../../../styles/theme';
import { LocationRow, SearchResultRow } from './LocationRow';
import { LocationSkeleton } from './LocationSkeleton';
import { NoResults } from './NoResults';
import { Suggestions } from './Suggestions';

const SEARCH_DELAY_MS = 150;

export function SearchResults({ picker }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const searchText = useDebouncedValue(picker.searchText.trim(), SEARCH_DELAY_MS);
  const search = useLocationSearch(searchText);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <Column gap="xs">
        <LocationRow
          kind="map"
          title={t('booking.picker.chooseOnMap')}
          onPress={picker.closeSearch}
        />
        <Divider />
      </Column>
      {searchText.length < MIN_SEARCH_LENGTH ? (
        <Suggestions picker={picker} />
      ) : (
        <QueryState query={search} skeleton={<LocationSkeleton rowCount={4} />}>
          {({ results }) => <ResultList results={results} onSelect={picker.selectSearchResult} />}
        </QueryState>
      )}
    </ScrollView>
  );
}

function ResultList({ results, onSelect }) {
  if (results.length === 0) return <NoResults onSelect={onSelect} />;
  return (
    <Column>
      {results.map((result, index) => (
        <SearchResultRow key={index} result={result} onPress={() => onSelect(result)} />
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
