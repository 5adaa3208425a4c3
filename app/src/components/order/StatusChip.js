import { capitalised } from '../../utils/text';
import { Tag } from '../Tag';

const STATUS_TONES = {
  placed: 'warning',
  confirmed: 'action',
  packed: 'action',
  shipped: 'action',
  delivered: 'success',
  cancelled: 'danger',
};

export const StatusChip = ({ status }) => (
  <Tag label={capitalised(status)} tone={STATUS_TONES[status]} />
);

/** Where an order's money stands, as `{ label, tone }`. */
function paymentStanding(order) {
  if (order.paymentStatus === 'refunded') return { label: 'Refunded', tone: 'neutral' };
  if (order.status === 'cancelled') return { label: 'Nothing paid', tone: 'neutral' };
  if (order.paymentStatus === 'paid') return { label: 'Paid', tone: 'success' };
  if (order.paymentMethod === 'credit') return { label: 'On credit', tone: 'neutral' };
  if (order.awaitingCheck) return { label: 'Payment being checked', tone: 'action' };
  if (order.paymentStatus === 'failed') return { label: 'Payment failed', tone: 'danger' };
  return { label: order.paidPaise > 0 ? 'Part paid' : 'Payment due', tone: 'warning' };
}

export const PaymentChip = ({ order }) => <Tag {...paymentStanding(order)} />;
