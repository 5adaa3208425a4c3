import { Picture } from '../Picture';

export const BrandLogo = ({ brand, size }) => (
  <Picture url={brand.logoUrl} size={size} icon="ribbon-outline" />
);
