import { z } from 'zod';
import { signedLink } from '../http/signed-links.js';

export const priceListLinksSchema = z.object({ pdfUrl: z.string(), csvUrl: z.string() });

export const priceListLinks = (shop, request, brandId) => ({
  pdfUrl: signedLink(shop, request, `/brands/${brandId}/price-list.pdf`),
  csvUrl: signedLink(shop, request, `/brands/${brandId}/price-list.csv`),
});
