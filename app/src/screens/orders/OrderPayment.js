import { formatRupees } from '#rules/money.js';
import { formatDateTime } from '#rules/time.js';
import { Notice } from '../../components/Notice';
import { PageButton } from '../../components/PageButton';
import { PaymentChip } from '../../components/order/StatusChip';
import { ValueRow } from '../../components/Rows';
import { Section } from '../../components/Section';

function noticeOf(order) {
  if (order.awaitingCheck)
    return {
      message: `The shop is checking reference ${order.paymentReference}. Do not pay again.`,
    };
  const deadline =
    order.payBy &&
    `Pay by ${formatDateTime(order.payBy)} (Indian time), or the order is cancelled.`;
  if (order.payUrl && order.paymentStatus === 'failed')
    return { tone: 'danger', message: `The payment failed. ${deadline ?? 'You can try again.'}` };
  return { tone: 'warning', message: deadline };
}

export function OrderPayment({ order }) {
  const amounts = [
    ['Paid', order.paidPaise],
    [order.paymentMethod === 'credit' ? 'Due on credit' : 'Balance due', order.duePaise],
    ['Refund to you', order.refundedPaise],
  ].filter(([, paise]) => paise > 0);
  return (
    <Section title="Payment" action={<PaymentChip order={order} />}>
      {amounts.map(([label, paise]) => (
        <ValueRow key={label} label={label} value={formatRupees(paise)} />
      ))}
      <Notice {...noticeOf(order)} />
    </Section>
  );
}

/** Opens the shop's payment page. Draws nothing unless money is due online. */
export function PayButton({ order, style }) {
  if (!order.payUrl) return null;
  if (order.awaitingCheck)
    return (
      <PageButton url={order.payUrl} title="Open the payment page" kind="secondary" style={style} />
    );
  const amount = formatRupees(order.duePaise);
  return (
    <PageButton
      url={order.payUrl}
      title={order.paymentStatus === 'failed' ? `Retry paying ${amount}` : `Pay ${amount}`}
      style={style}
    />
  );
}
