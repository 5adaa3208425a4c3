import { useState } from 'react';
import { PanelPills } from '../PanelPills';
import { BrandList } from './BrandList';
import { CategoryList } from './CategoryList';
import { ProductList } from './ProductList';

const LISTS = { Brands: BrandList, Products: ProductList, Categories: CategoryList };
const PILLS = Object.keys(LISTS).map((key) => ({ key, label: key }));

export default function CataloguePanel() {
  const [shown, setShown] = useState('Brands');
  const List = LISTS[shown];
  return (
    <>
      <PanelPills pills={PILLS} selectedKey={shown} onSelect={setShown} />
      <List />
    </>
  );
}
