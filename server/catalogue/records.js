// How categories, brands and products are stored. Callers have checked what they save.
import { sql } from 'kysely';
import { skuKey } from '#rules/products.js';
import { iso } from '#rules/time.js';
import { codec, upsert } from '../db/rows.js';

const archivable = codec({ flags: ['active'] });

export const recordFromRow = ({ revision, ...row }) => archivable.fromRow(row);

const saveRecords = (tx, table, records) =>
  upsert(
    tx,
    table,
    'id',
    records.map((record) => archivable.toRow({ ...record, revision: tx.stamp(table) })),
  );

export const saveCategories = (tx, categories) =>
  saveRecords(
    tx,
    'categories',
    categories.map(({ id, name, parentId = null, sort = 0, keywords = null, active = true }) => ({
      id,
      name,
      parentId,
      sort,
      keywords,
      active,
    })),
  );

export const saveBrands = (tx, brands) =>
  saveRecords(
    tx,
    'brands',
    brands.map(({ id, name, about = null, logoUrl = null, active = true }) => ({
      id,
      name,
      about,
      logoUrl,
      active,
    })),
  );

export const PRODUCT_DEFAULTS = {
  description: '',
  unit: 'PCS',
  eco: false,
  images: [],
  slabs: [],
  active: true,
};

const productFields = (source) => ({
  id: source.id,
  sku: source.sku,
  name: source.name,
  description: source.description,
  brandId: source.brandId,
  categoryId: source.categoryId,
  hsn: source.hsn,
  gstRatePct: source.gstRatePct,
  mrpPaise: source.mrpPaise,
  unitPricePaise: source.unitPricePaise,
  unit: source.unit,
  packSize: source.packSize,
  minOrderQty: source.minOrderQty,
  stock: source.stock,
  eco: source.eco,
  images: source.images,
  slabs: source.slabs,
  active: source.active,
  updatedAt: source.updatedAt,
});

const productCodec = codec({ json: ['images', 'slabs'], flags: ['eco', 'active'] });

export const productFromRow = (row) => productCodec.fromRow(productFields(row));

/** Writes whole products, stock included: to change one, start from `readProducts` in the same write. */
export function saveProducts(tx, products, now) {
  const revision = tx.stamp('products');
  const updatedAt = iso(now);
  const rows = products.map((product) => ({
    ...productCodec.toRow(productFields({ ...PRODUCT_DEFAULTS, ...product, updatedAt })),
    skuKey: skuKey(product.sku),
    editRevision: revision,
    revision,
  }));
  return upsert(tx, 'products', 'id', rows);
}

/** The stored products whose `field` equals `value`. */
export async function readProducts(db, field, value) {
  const rows = await db.selectFrom('products').selectAll().where(field, '=', value).execute();
  return rows.map(productFromRow);
}

/** Adds `sign` × each quantity (product id → units) to the stock, and gives `[{ id, stock }]` after. */
export function moveStock(tx, quantities, sign) {
  const steps = [...quantities].map(
    ([id, qty]) => sql`when ${id} then cast(${sign * qty} as bigint)`,
  );
  return tx.db
    .updateTable('products')
    .set({
      stock: sql`stock + case id ${sql.join(steps, sql` `)} end`,
      revision: tx.stamp('products'),
    })
    .where('id', 'in', [...quantities.keys()])
    .returning(['id', 'stock'])
    .execute();
}
