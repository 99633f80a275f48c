import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { SearchField } from '../../components/SearchField.js';
import { SPACING } from '../../constants/layout.js';
import { SearchResults } from './SearchResults.js';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <HandbookScreen title="Search" hasSearch={false}>
      <CentredColumn>
        <View style={styles.field}>
          <SearchField
            autoFocus
            placeholder="Search procedures and ECAM"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <SearchResults query={deferredQuery.trim()} />
      </CentredColumn>
    </HandbookScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
