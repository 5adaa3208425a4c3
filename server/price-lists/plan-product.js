// What one row of a price list makes of a product. Each step returns the fields that it settles,
// and tells `report` of a problem, which stops the import, or a warning, which the preview shows.
import { productInput } from '#rules/inputs.js';
import { formatRupees } from '#rules/money.js';
import { priceProblems, sortedSlabs } from '#rules/products.js';
import { PRODUCT_DEFAULTS } from '../catalogue/records.js';
import { oneLine, quoted } from '../spreadsheets/cells.js';
import { headingOf } from './columns.js';

const NEEDED_WHEN_NEW = ['hsn', 'gstRatePct', 'mrp', 'price'];
const DERIVED_FIELDS = {
  name: 'name',
  mrpPaise: 'mrp',
  unitPricePaise: 'price',
  minOrderQty: 'minOrder',
  stock: 'stock',
  slabs: 'slabs',
};

const pieces = ({ count, unit }, packSize) => count * (unit === 'pack' ? packSize : 1);

function checkBlanks({ values, headings }, current, { ratesPer }, report) {
  const isBlank = (column) => column in headings && !(column in values);
  if (current) {
    if (isBlank('gstRatePct'))
      report.problem('The GST rate is missing. Enter 0 for nil-rated goods.');
    for (const column of ['price', 'mrp'].filter(isBlank)) {
      report.warning(`${headings[column]} is blank, so it stays as it is.`);
    }
    return;
  }
  const missing = NEEDED_WHEN_NEW.filter((column) => !(column in values));
  if (!values.name && (headings.name || !values.description)) missing.unshift('name');
  const perPack = (values.price?.per ?? ratesPer) === 'pack';
  if (!values.packSize && (headings.packSize || perPack)) missing.push('packSize');
  if (missing.length > 0) {
    const names = missing.map((column) =>
      column === 'gstRatePct' ? 'GST rate' : headingOf(column),
    );
    report.problem(
      `${quoted(values.sku)} is a new product, and these are missing: ${names.join(', ')}.`,
    );
  }
}

function wording({ values, headings }, current, report) {
  const { name, description } = values;
  // Many makers head their product names "Description".
  if (!headings.name && description) {
    if (!current) {
      report.listWarning(`New products take their name from ${quoted(headings.description)}.`);
      return { name: oneLine(description) };
    }
    if (oneLine(description) === oneLine(current.name)) return {};
  }
  return { name: current && oneLine(current.name) === name ? current.name : name, description };
}

function category({ values, heading }, current, { categories, categoryId }, report) {
  const named = values.category && categories.idNamed(values.category);
  if (named) return { categoryId: named };
  if (values.category && !categoryId) {
    report.problem(
      `There is no category ${quoted(values.category)}. Correct it, add it, or choose a category for new products.`,
    );
  } else if (values.category) {
    report.listWarning(
      `There is no category ${quoted(values.category)}. Its new products go in ${categories.nameOf(categoryId)}, and the others stay where they are.`,
    );
    return current ? {} : { categoryId };
  } else if (!current) {
    const fallback = (heading && categories.idNamed(heading)) || categoryId;
    if (fallback) return { categoryId: fallback };
    report.problem('The category is missing. Give one, or choose a category for new products.');
  }
  return {};
}

function quantities({ values, headings }, current, { updateStock }, report) {
  const packSize = values.packSize ?? current?.packSize ?? 1;
  const fields = { packSize };
  if (values.minOrder) fields.minOrderQty = pieces(values.minOrder, packSize);
  if (values.stock && (updateStock || !current)) fields.stock = pieces(values.stock, packSize);
  if (fields.minOrderQty % packSize && fields.minOrderQty !== current?.minOrderQty) {
    report.warning(
      `The minimum of ${fields.minOrderQty} counts pieces. For packs, write “${fields.minOrderQty} packs”.`,
    );
  }
  if (current) {
    if (values.stock && !updateStock && pieces(values.stock, packSize) !== current.stock) {
      report.listWarning(
        'The stock of existing products stays as it is unless you choose to update it.',
      );
    }
    return fields;
  }
  if (!headings.packSize)
    report.listWarning('There is no pack size, so new products are sold singly.');
  if (!values.minOrder)
    report.listWarning('New products with no minimum order are sold from one pack.');
  if (!values.stock) report.listWarning('New products with no stock figure start out of stock.');
  return { minOrderQty: packSize, stock: 0, ...fields };
}

function prices({ values, headings }, packSize, { ratesPer, mrpPer }, report) {
  const pricePer = values.price?.per ?? ratesPer;
  if (pricePer !== ratesPer) {
    report.listWarning(`${quoted(headings.price)} is read per ${pricePer}, as its heading says.`);
  }
  const perPiece = (what, paise, per) => {
    const count = per === 'pack' ? packSize : 1;
    const each = Math.round(paise / count);
    if (each * count !== paise) {
      const pack = count > 1 ? `, which makes ${formatRupees(each * count)} a pack` : '';
      report.warning(
        `${what} of ₹${+(paise / 100).toFixed(4)} a ${per} is rounded to ${formatRupees(each)} a piece${pack}.`,
      );
    }
    return each;
  };
  const mrpIsPer = values.mrp && (values.mrp.per ?? mrpPer ?? pricePer);
  if (mrpIsPer === 'pack' && !mrpPer) report.listWarning('The MRP is read per pack.');
  return {
    unitPricePaise: values.price && perPiece('The rate', values.price.paise, pricePer),
    mrpPaise: values.mrp && perPiece('The MRP', values.mrp.paise, mrpIsPer),
    slabs:
      values.slabs &&
      sortedSlabs(
        values.slabs.map(({ from, paise }) => ({
          minQty: pieces(from, packSize),
          unitPricePaise: perPiece('The slab', paise, pricePer),
        })),
      ),
  };
}

function checkProduct(product, report) {
  const invalid = Object.entries(DERIVED_FIELDS).flatMap(([field, column]) => {
    const { error } = productInput.shape[field].safeParse(product[field]);
    return error ? `${headingOf(column)}: ${error.issues[0].message}` : [];
  });
  const messages =
    invalid.length > 0 ? invalid : priceProblems(product).map(({ message }) => message);
  for (const message of messages) report.problem(`${message}.`);
}

/** The product as `entry` leaves it, or null after a problem. `current` is undefined for a new SKU. */
export function planProduct(entry, current, options, report) {
  checkBlanks(entry, current, options, report);
  const placed = category(entry, current, options, report);
  if (report.problems.length > 0) return null;

  const { sku, hsn, gstRatePct, eco, images, unit } = entry.values;
  const counted = quantities(entry, current, options, report);
  const given = {
    hsn,
    gstRatePct,
    eco,
    images,
    unit,
    ...wording(entry, current, report),
    ...placed,
    ...counted,
    ...prices(entry, counted.packSize, options, report),
  };
  const product = {
    ...(current ?? { ...PRODUCT_DEFAULTS, sku }),
    ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)),
  };
  checkProduct(product, report);
  if (!product.active) report.warning('This product is archived, and stays so.');
  return report.problems.length > 0 ? null : product;
}
