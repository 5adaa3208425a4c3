// The columns of a price list: the headings they go by, ours first, and their readers.
import { oneLine, readYesNo } from '../spreadsheets/cells.js';
import {
  readAmount,
  readCount,
  readDescription,
  readGstRate,
  readHsn,
  readImages,
  readPackSize,
  readSku,
  readSlabs,
  readText,
} from './cells.js';

const PACK_WORDS = ['Pack', 'Box', 'Pkt', 'Packet'];
const PIECE_WORDS = ['Piece', 'Pc', 'Pcs', 'Unit'];

/** The headings, and each followed by a word for pieces or packs: "Rate per Box", "MOQ (pcs)". */
const withUnits = (...headings) => [
  ...headings,
  ...headings.flatMap((heading) =>
    [...PACK_WORDS, ...PIECE_WORDS, 'Packs', 'Boxes', 'Pieces', 'Units', 'Nos'].map(
      (word) => `${heading} ${word}`,
    ),
  ),
];

export const PRICE_LIST = {
  key: 'sku',
  maxRows: 10_000,
  columns: {
    sku: {
      headings: [
        'SKU',
        'Item Code',
        'Code',
        'SKU Code',
        'Product Code',
        'Item No',
        'Article Code',
        'Article No',
        'Art No',
        'Cat No',
        'Part No',
        'Material Code',
      ],
      read: readSku,
    },
    name: {
      headings: [
        'Name',
        'Item Name',
        'Product Name',
        'Item',
        'Product',
        'Particulars',
        'Name of Item',
        'Description of Goods',
      ],
      read: readText('name'),
    },
    category: {
      headings: ['Category', 'Product Category', 'Item Category', 'Group', 'Item Group'],
      read: oneLine,
    },
    hsn: { headings: ['HSN', 'HSN/SAC', 'HSN Code', 'HSN/SAC Code', 'HSN No'], read: readHsn },
    gstRatePct: {
      headings: [
        'GST %',
        'GST',
        'GST Rate',
        'GST Rate %',
        'IGST %',
        'IGST Rate',
        'Tax %',
        'Tax Rate',
        'Tax Rate %',
      ],
      read: readGstRate,
    },
    mrp: { headings: withUnits('MRP', 'Maximum Retail Price', 'New MRP'), read: readAmount },
    price: {
      headings: withUnits(
        'Price',
        'Rate',
        'Unit Price',
        'Wholesale Price',
        'Wholesale Rate',
        'Dealer Price',
        'Dealer Rate',
        'Trade Price',
        'Basic Price',
        'Basic Rate',
        'New Price',
        'New Rate',
        'Price excl GST',
        'Rate excl GST',
      ),
      read: readAmount,
    },
    packSize: {
      headings: [
        'Pack Size',
        'Pack',
        'Packing',
        'Pack Qty',
        'Pack of',
        'Std Pack',
        'Std Packing',
        'Inner Pack',
        'Pcs per Pack',
        'Pcs per Box',
        'Qty per Pack',
        'Units per Pack',
      ],
      read: readPackSize,
    },
    minOrder: {
      headings: withUnits(
        'Min Order Qty',
        'MOQ',
        'Min Qty',
        'Min Order',
        'Minimum Order',
        'Minimum Order Qty',
        'Minimum Order Quantity',
      ),
      read: readCount,
    },
    stock: {
      headings: withUnits(
        'Stock',
        'Stock Qty',
        'In Stock',
        'Closing Stock',
        'Available Stock',
        'Available Qty',
      ),
      read: readCount,
    },
    description: {
      headings: ['Description', 'Item Description', 'Product Description', 'Details'],
      read: readDescription,
    },
    eco: { headings: ['Eco', 'Eco-friendly'], read: readYesNo },
    images: { headings: ['Images', 'Image', 'Image URL', 'Image URLs'], read: readImages },
    slabs: { headings: ['Slabs', 'Price Slabs'], read: readSlabs },
    // Not "Unit": under that heading makers name the box, while ours names what is in it.
    unit: { headings: ['Counted In'], read: readText('unit') },
  },
};

export const headingOf = (field) => PRICE_LIST.columns[field].headings[0];
