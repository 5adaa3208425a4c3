import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrowseScreen } from '../../components/BrowseScreen';
import { ViewToggle } from '../../components/product/ProductFilters';
import { SearchBox } from '../../components/SearchBox';
import { colors, space } from '../../styles/theme';
import { RecentSearches, useRecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

const TYPING_PAUSE_MS = 200;

/** Params: `q`, optional. It follows the box, so that a reload or a link shows the same results. */
export default function SearchScreen({ route, navigation }) {
  const words = route.params?.q?.trim() ?? '';
  const [typed, setTyped] = useState(words);
  const { remember } = useRecentSearches();
  useEffect(() => {
    if (typed.trim() === words) return undefined;
    const search = () => navigation.setParams({ q: typed.trim() || undefined });
    const timer = setTimeout(search, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, words, navigation]);

  return (
    <BrowseScreen title="Search" actions={words !== '' && <ViewToggle />}>
      <View style={styles.bar}>
        <SearchBox
          label="Search products"
          value={typed}
          autoFocus={words === ''}
          onChange={setTyped}
          onSubmitEditing={() => remember(typed.trim())}
        />
      </View>
      {words === '' ? (
        <RecentSearches onChoose={setTyped} />
      ) : (
        <SearchResults words={words} onClear={() => setTyped('')} />
      )}
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.surface },
});
