import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { CardSegment } from './CardSegment.js';
import { Divider } from './Divider.js';
import { TapGuard } from './TapGuard.js';

const RENDERED_SCREEN_COUNT = 3;

/** A virtualised card of rows. It scrolls back to the top whenever `query` changes. */
export function CardList({ data, query, renderRow, ...listProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={data}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
          <TapGuard changeKey={index}>{renderRow(item)}</TapGuard>
        </CardSegment>
      )}
      ItemSeparatorComponent={Divider}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
