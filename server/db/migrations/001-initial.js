// Columns use only types that SQLite and PostgreSQL treat alike: times are ISO text, flags are
// 0 or 1, and lists are JSON text. A `revision` column lets every process follow a table's changes.
import { sql } from 'kysely';

const required = (column) => column.notNull();
const column = (type, build) => ({ type, build });
const key = column('text', (c) => c.primaryKey().notNull());
const text = column('text', required);
const optionalText = column('text');
const integer = column('bigint', required);
const optionalInteger = column('bigint');
const bytes = column(sql`bytea`, required);
const idOf = (table) => column('text', (c) => c.notNull().references(`${table}.id`));

const TABLES = {
  facts: { name: key, value: text },
  counters: { name: key, value: integer },
  users: {
    id: key,
    authSubject: text,
    email: text,
    createdAt: text,
    creditApproved: integer,
    creditLimitPaise: integer,
    notifications: text,
  },
  sessions: {
    tokenHash: key,
    userId: idOf('users'),
    demoRole: optionalText,
    expiresAt: text,
    revision: optionalInteger,
  },
  addresses: {
    id: key,
    userId: idOf('users'),
    label: text,
    line1: text,
    line2: optionalText,
    city: text,
    state: text,
    pincode: text,
  },
  profiles: {
    userId: idOf('users'),
    businessName: text,
    buyerType: text,
    gstin: optionalText,
    state: text,
    phone: text,
    billingAddressId: idOf('addresses'),
  },
  pincodes: {
    code: key,
    state: text,
    otherStates: text,
    district: text,
    deliveryDays: integer,
    active: integer,
  },
  categories: {
    id: key,
    name: text,
    parentId: optionalText,
    sort: integer,
    keywords: optionalText,
    active: integer,
    revision: integer,
  },
  brands: {
    id: key,
    name: text,
    about: optionalText,
    logoUrl: optionalText,
    newestCatalogueAt: optionalText,
    active: integer,
    revision: integer,
  },
  products: {
    id: key,
    sku: text,
    skuKey: text,
    name: text,
    description: text,
    brandId: idOf('brands'),
    categoryId: idOf('categories'),
    hsn: text,
    gstRatePct: integer,
    mrpPaise: integer,
    unitPricePaise: integer,
    unit: text,
    packSize: integer,
    minOrderQty: integer,
    stock: integer,
    eco: integer,
    images: text,
    slabs: text,
    active: integer,
    updatedAt: text,
    editRevision: integer,
    revision: integer,
  },
  sections: {
    id: key,
    kind: text,
    title: text,
    startsAt: text,
    endsAt: text,
    productIds: text,
    offerPricePaise: text,
    maxQtyPerOrder: optionalInteger,
    maxPacksPerBuyer: optionalInteger,
    allocationPacks: text,
    revision: integer,
  },
  carts: { userId: idOf('users'), version: integer, items: text },
  orders: {
    id: key,
    serial: integer,
    number: text,
    userId: idOf('users'),
    idempotencyKey: text,
    status: text,
    createdAt: text,
    businessName: text,
    phone: text,
    gstinOnInvoice: optionalText,
    billingSnapshot: text,
    addressSnapshot: text,
    billTo: text,
    sameState: integer,
    deliveryDays: integer,
    lines: text,
    subtotalPaise: integer,
    cgstPaise: integer,
    sgstPaise: integer,
    igstPaise: integer,
    deliveryPaise: integer,
    deliveryTax: text,
    totalPaise: integer,
    paymentMethod: text,
    paymentStatus: text,
    paidPaise: integer,
    refundedPaise: integer,
    paymentReference: optionalText,
    awaitingCheck: integer,
    payBy: optionalText,
    clockLeftMs: optionalInteger,
    firstFailedAt: optionalText,
    rateChange: text,
    trackingNo: optionalText,
    cancelReason: optionalText,
    invoiceNo: optionalText,
    timeline: text,
  },
  claims: {
    orderId: idOf('orders'),
    sectionId: idOf('sections'),
    productId: idOf('products'),
    userId: idOf('users'),
    profileGstin: optionalText,
    invoiceGstin: optionalText,
    packs: integer,
    savedPaise: integer,
  },
  packsTaken: { sectionId: idOf('sections'), productId: idOf('products'), packs: integer },
  payments: {
    orderId: idOf('orders'),
    userId: idOf('users'),
    reference: text,
    status: text,
    amountPaise: integer,
    createdAt: text,
  },
  refunds: {
    id: key,
    orderId: idOf('orders'),
    amountPaise: integer,
    reason: text,
    createdAt: text,
    paidOutAt: optionalText,
    payoutReference: optionalText,
  },
  invoices: {
    id: key,
    orderId: idOf('orders'),
    invoiceNo: text,
    issuedAt: text,
    document: text,
    fileId: optionalText,
  },
  fileChunks: { fileId: text, position: integer, bytes },
  brandCatalogues: {
    id: key,
    brandId: idOf('brands'),
    title: text,
    edition: optionalText,
    source: text,
    fileId: optionalText,
    url: optionalText,
    pageCount: optionalInteger,
    sizeBytes: optionalInteger,
    pagesByHand: text,
    active: integer,
    createdAt: text,
  },
  catalogueTexts: { catalogueId: idOf('brandCatalogues'), texts: text },
  pushTokens: { token: key, userId: idOf('users'), platform: text, lastEventId: integer },
  events: {
    id: integer,
    userId: idOf('users'),
    orderId: idOf('orders'),
    status: text,
    topic: text,
    title: text,
    message: text,
    createdAt: text,
    revision: integer,
  },
};

const UNIQUE = [
  ['users', 'authSubject'],
  ['profiles', 'userId'],
  ['products', 'brandId', 'skuKey'],
  ['carts', 'userId'],
  ['orders', 'number'],
  ['orders', 'userId', 'idempotencyKey'],
  ['claims', 'orderId', 'sectionId', 'productId'],
  ['packsTaken', 'sectionId', 'productId'],
  ['payments', 'orderId', 'reference', 'status'],
  ['invoices', 'orderId'],
  ['invoices', 'invoiceNo'],
  ['fileChunks', 'fileId', 'position'],
  ['catalogueTexts', 'catalogueId'],
  ['events', 'userId', 'id'],
];

const INDEXES = [
  ['sessions', 'revision'],
  ['sessions', 'expiresAt'],
  ['addresses', 'userId'],
  ['profiles', 'gstin'],
  ['products', 'revision'],
  ['brandCatalogues', 'brandId'],
  ['orders', 'userId', 'serial'],
  ['orders', 'userId', 'paymentStatus', 'paymentMethod', 'status'],
  ['orders', 'serial', 'number', 'businessName', 'invoiceNo', 'paymentReference'],
  ['orders', 'status', 'awaitingCheck desc', 'serial'],
  ['orders', 'payBy'],
  ['claims', 'sectionId'],
  ['claims', 'userId', 'sectionId'],
  ['claims', 'profileGstin', 'sectionId'],
  ['claims', 'invoiceGstin', 'sectionId'],
  ['payments', 'userId', 'reference'],
  ['refunds', 'paidOutAt'],
  ['invoices', 'issuedAt'],
  ['events', 'revision'],
];

export async function up(db) {
  for (const [name, columns] of Object.entries(TABLES)) {
    let table = db.schema.createTable(name).ifNotExists();
    for (const [field, { type, build }] of Object.entries(columns))
      table = table.addColumn(field, type, build);
    await table.execute();
  }
  const index = ([table, ...columns]) =>
    db.schema
      .createIndex([table, ...columns].join('_').replace(' ', '_'))
      .ifNotExists()
      .on(table)
      .columns(columns);
  for (const spec of UNIQUE) await index(spec).unique().execute();
  for (const spec of INDEXES) await index(spec).execute();
  await db
    .insertInto('counters')
    .values({ name: 'revision', value: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
