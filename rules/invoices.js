import { taxByHsn } from './gst.js';
import { sumOf } from './money.js';

export const invoiceNumber = (year, serial) => `TW/${year}/${String(serial).padStart(6, '0')}`;

export function invoiceTitle(lines, buyerGstin) {
  const nilRated = lines.filter((line) => line.gstRatePct === 0).length;
  if (nilRated === lines.length) return 'Bill of Supply';
  return nilRated > 0 && !buyerGstin ? 'Invoice-cum-Bill of Supply' : 'Tax Invoice';
}

/**
 * All that an invoice prints, frozen when the order ships. Unlike an order's, its `totals` and
 * `hsnSummary` include the delivery charge and the tax inside it.
 */
export function composeInvoice({ order, seller, invoiceNo, issuedAt }) {
  const hsnSummary = taxByHsn([...order.lines, ...order.deliveryTax]);
  return {
    title: invoiceTitle(order.lines, order.gstinOnInvoice),
    supplyType: order.gstinOnInvoice ? 'B2B' : 'B2C',
    invoiceNo,
    issuedAt,
    orderNumber: order.number,
    orderedAt: order.createdAt,
    trackingNo: order.trackingNo,
    seller: {
      name: seller.name,
      address: seller.address,
      state: seller.state,
      gstin: seller.gstin,
    },
    buyer: {
      name: order.businessName,
      phone: order.phone,
      gstin: order.gstinOnInvoice,
      address: order.billTo,
    },
    deliveryAddress: order.addressSnapshot,
    placeOfSupply: order.addressSnapshot.state,
    sameState: order.sameState,
    lines: order.lines,
    subtotalPaise: order.subtotalPaise,
    deliveryPaise: order.deliveryPaise,
    deliveryTax: order.deliveryTax,
    hsnSummary,
    totals: {
      taxablePaise: sumOf(hsnSummary, 'taxablePaise'),
      cgstPaise: sumOf(hsnSummary, 'cgstPaise'),
      sgstPaise: sumOf(hsnSummary, 'sgstPaise'),
      igstPaise: sumOf(hsnSummary, 'igstPaise'),
    },
    totalPaise: order.totalPaise,
  };
}
