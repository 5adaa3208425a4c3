import escapeHtml from 'escape-html';
import { decimalRupees, formatRupees } from '#rules/money.js';
import { duePaise, isPayable } from '#rules/payments.js';
import { formatDateTime } from '#rules/time.js';

/** A template whose values are escaped, unless they are themselves templates. */
function html(strings, ...values) {
  const escaped = values.map((value) => value?.markup ?? escapeHtml(value || ''));
  return { markup: String.raw({ raw: strings }, ...escaped) };
}

const STYLE = {
  markup: `
  * { box-sizing: border-box }
  body { margin: 0; background: #f9fafb; color: #1c1c1e; font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 480px; margin: 0 auto; padding: 4px 16px 24px }
  section { margin-top: 12px; padding: 16px; background: #fff; border: 1px solid #e5e7eb; border-radius: 12px }
  h1 { margin: 0; font-size: 24px } h2 { margin: 0 0 8px; font-size: 16px }
  p, dl { margin: 8px 0 0 } .quiet, dt { color: #6b7280; font-size: 14px }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 6px 16px; align-items: baseline }
  dd { margin: 0; text-align: right; overflow-wrap: anywhere; user-select: all }
  svg { display: block; width: 200px; margin: 0 auto }
  input, button, .button { display: block; width: 100%; min-height: 48px; margin-top: 8px; padding: 12px; border: 1px solid #2563eb; border-radius: 12px; font: inherit }
  input { border-color: #6b7280; border-radius: 8px }
  button, .button { background: #2563eb; color: #fff; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
  .second { background: #fff; color: #2563eb }
  .bad, .note { padding: 12px; border-radius: 8px } .bad { background: #fee2e2; color: #991b1b } .note { background: #eff6ff; color: #1e40af }`,
};

const layout = (title, body) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`.markup;

export const messagePage = (title, detail) =>
  layout(
    title,
    html`<section>
      <h1>${title}</h1>
      <p>${detail}</p>
      <p class="quiet">You can close this page and go back to the app.</p>
    </section>`,
  );

function upiLink({ seller, payee }, order) {
  const fields = {
    pn: seller.name,
    am: decimalRupees(duePaise(order)),
    cu: 'INR',
    tn: order.number,
  };
  // UPI apps read neither "+" as a space nor "%40" as the "@" of an id.
  const query = Object.entries(fields).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `upi://pay?pa=${payee.upiId}&${query.join('&')}`;
}

function settledPage(order) {
  if (order.status !== 'cancelled')
    return messagePage('Payment received', `Order ${order.number} is paid in full.`);
  const refund =
    order.refundedPaise > 0 ? ` ${formatRupees(order.refundedPaise)} is being refunded.` : '';
  return messagePage('This order was cancelled', `Do not pay for order ${order.number}.${refund}`);
}

const SAMPLE_BUTTONS = html`<section>
  <h2>Sample shop: no money moves</h2>
  <form method="post">
    <button name="result" value="paid">Make the payment succeed</button>
    <button name="result" value="failed" class="second">Make the payment fail</button>
  </form>
</section>`;

export async function payPage(settings, order, { typed, problem } = {}) {
  if (!isPayable(order)) return settledPage(order);
  const { default: qrcode } = await import('qrcode');
  const { seller, payee, demo } = settings;
  const link = upiLink(settings, order);
  const qr = { markup: await qrcode.toString(link, { type: 'svg' }) };
  const failed = order.paymentStatus === 'failed' && !order.awaitingCheck;
  return layout(
    `Pay for order ${order.number}`,
    html`<section>
        <h1>Pay ${formatRupees(duePaise(order))}</h1>
        <p class="quiet">Order ${order.number} from ${seller.name}</p>
        ${order.paidPaise > 0 && html`<p>${formatRupees(order.paidPaise)} of ${formatRupees(order.totalPaise)} is paid.</p>`}
        ${failed && html`<p class="bad" role="alert">The last payment failed. You can try again.</p>`}
        ${order.awaitingCheck && html`<p class="note" role="status">The shop is checking reference ${order.paymentReference}. Do not pay again.</p>`}
        ${order.payBy && html`<p>Pay by ${formatDateTime(order.payBy)} (Indian time), or the order is cancelled.</p>`}
      </section>
      ${demo && SAMPLE_BUTTONS}
      <section>
        <h2>By UPI</h2>
        <div role="img" aria-label="QR code to pay ${payee.upiId}">${qr}</div>
        <dl>
          <dt>UPI id</dt>
          <dd>${payee.upiId}</dd>
        </dl>
        <a class="button" href="${link}">Open a UPI app</a>
      </section>
      <section>
        <h2>By bank transfer</h2>
        <dl>
          <dt>Name</dt>
          <dd>${seller.name}</dd>
          <dt>Bank</dt>
          <dd>${payee.bankName}</dd>
          <dt>Account</dt>
          <dd>${payee.account}</dd>
          <dt>IFSC</dt>
          <dd>${payee.ifsc}</dd>
        </dl>
      </section>
      <section>
        <h2>After you have paid</h2>
        <form method="post">
          <label for="reference">Payment reference (UTR)</label>
          <input
            id="reference"
            name="reference"
            value="${typed}"
            required
            maxlength="64"
            autocomplete="off"
            ${problem && html`autofocus`}
          />
          ${problem && html`<p class="bad" role="alert">${problem}</p>`}
          <button>Send the reference</button>
        </form>
        <p class="quiet">The order is confirmed once the shop sees the money.</p>
      </section>`,
  );
}
