import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { BrowseScreen } from '../../components/BrowseScreen';
import { Page } from '../../components/Screen';
import { Heading } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectShop } from '../../store/session';
import { size } from '../../styles/theme';
import { CategoryTiles } from './CategoryTiles';

export default function HomeScreen() {
  const shop = useSelector(selectShop);
  const pull = usePullToRefresh();
  return (
    <BrowseScreen title={shop.name}>
      <Page pull={pull} style={styles.page}>
        <Heading>Shop by category</Heading>
        <CategoryTiles />
      </Page>
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({ page: { maxWidth: '100%', paddingBottom: size.cartBarRoom } });
