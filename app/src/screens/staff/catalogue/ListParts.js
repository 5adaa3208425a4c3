import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../../../components/Rows';
import { EmptyState } from '../../../components/States';
import { layout, space } from '../../../styles/theme';

/** The controls that stay above a list. */
export const Toolbar = ({ children }) => (
  <View style={[layout.column, styles.toolbar]}>{children}</View>
);

export const CardLink = (props) => <LinkRow style={[layout.card, styles.link]} {...props} />;

/** A list that is held whole. `empty` is props for EmptyState. */
export function WholeList({ items, renderItem, empty, header }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={[layout.column, styles.item]}>{renderItem(item)}</View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header && <Toolbar>{header}</Toolbar>}
      ListEmptyComponent={<EmptyState {...empty} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  link: { paddingHorizontal: space.md, paddingVertical: space.sm },
  item: { paddingHorizontal: space.lg, paddingTop: space.sm },
  list: { paddingBottom: space.lg },
});
