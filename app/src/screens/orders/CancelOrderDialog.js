import { formatRupees } from '#rules/money.js';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useCancelOwnOrderMutation } from '../../store/ordersApi';

export function CancelOrderDialog({ order, onClose }) {
  const [cancel, { isLoading, error }] = useCancelOwnOrderMutation();
  const refund = order.paidPaise > 0 ? ` ${formatRupees(order.paidPaise)} will be refunded.` : '';
  async function confirm() {
    if ((await cancel({ orderId: order.id })).data) onClose();
  }
  return (
    <Dialog
      title="Cancel this order?"
      message={`${order.number} will not be sent, and this cannot be undone.${refund}`}
      onClose={onClose}
      actions={[
        { title: 'Keep it', onPress: onClose },
        { title: 'Yes, cancel it', kind: 'danger', busy: isLoading, onPress: confirm },
      ]}
    >
      <Notice tone="danger" message={error?.message} />
    </Dialog>
  );
}
