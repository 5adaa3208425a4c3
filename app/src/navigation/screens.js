// Every screen, with its link under /app/. Those that a buyer browses with are in the first download,
// so that they open at once and offline; the rest go through `lazyScreen`.
import CartScreen from '../screens/cart/CartScreen';
import HomeScreen from '../screens/home/HomeScreen';
import OneRupeeScreen from '../screens/offers/OneRupeeScreen';
import TopUpScreen from '../screens/offers/TopUpScreen';
import ProductDetailScreen from '../screens/products/ProductDetailScreen';
import ProductListScreen from '../screens/products/ProductListScreen';
import SearchScreen from '../screens/search/SearchScreen';
import { lazyScreen } from './lazyScreen';
import { STAFF_CATALOGUE_SCREENS } from './staffCatalogueScreens';

export const BusinessProfileScreen = lazyScreen(
  () => import('../screens/account/BusinessProfileScreen'),
);

/** In the order shown. `icon` is an Ionicons name that also has an `-outline` form. */
export const TABS = [
  { name: 'Home', path: '', icon: 'home', component: HomeScreen },
  { name: 'Cart', path: 'cart', icon: 'cart', component: CartScreen },
  {
    name: 'Staff',
    path: 'staff',
    icon: 'briefcase',
    staff: true,
    component: lazyScreen(() => import('../screens/staff/StaffScreen')),
  },
];

/** Screens above the tabs. `staff: true` here or on a tab keeps it from buyers. */
export const STACK = [
  { name: 'ProductList', path: 'products', component: ProductListScreen },
  { name: 'Product', path: 'products/:productId', component: ProductDetailScreen },
  { name: 'Search', path: 'search', component: SearchScreen },
  { name: 'OneRupee', path: 'one-rupee', component: OneRupeeScreen },
  { name: 'TopUp', path: 'one-rupee/top-up', component: TopUpScreen },
  { name: 'CartPage', path: 'cart/review', component: CartScreen },
  { name: 'BusinessProfile', path: 'account/profile', component: BusinessProfileScreen },
  ...STAFF_CATALOGUE_SCREENS,
];
