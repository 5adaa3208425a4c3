import { lazyScreen } from './lazyScreen';

export const STAFF_CATALOGUE_SCREENS = [
  {
    name: 'StaffBrand',
    path: 'staff/brands/:brandId',
    load: () => import('../screens/staff/catalogue/StaffBrandScreen'),
  },
  {
    name: 'StaffProducts',
    path: 'staff/brands/:brandId/products',
    load: () => import('../screens/staff/catalogue/StaffProductsScreen'),
  },
  {
    name: 'ImportPriceList',
    path: 'staff/brands/:brandId/price-list',
    load: () => import('../screens/staff/catalogue/ImportPriceListScreen'),
  },
  {
    name: 'StaffCatalogue',
    path: 'staff/brands/:brandId/catalogues/:catalogueId',
    load: () => import('../screens/staff/catalogue/StaffCatalogueScreen'),
  },
  {
    name: 'EditCatalogue',
    path: 'staff/brands/:brandId/edit-catalogue',
    load: () => import('../screens/staff/catalogue/EditCatalogueScreen'),
  },
  {
    name: 'EditBrand',
    path: 'staff/edit-brand',
    load: () => import('../screens/staff/catalogue/EditBrandScreen'),
  },
  {
    name: 'EditProduct',
    path: 'staff/edit-product',
    load: () => import('../screens/staff/catalogue/EditProductScreen'),
  },
  {
    name: 'EditCategory',
    path: 'staff/edit-category',
    load: () => import('../screens/staff/catalogue/EditCategoryScreen'),
  },
].map(({ load, ...screen }) => ({ ...screen, staff: true, component: lazyScreen(load) }));
