import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { creditProblem } from '#rules/payments.js';
import { haptics } from '../services/haptics';
import { refreshAccount } from '../store/account';
import { chooseInvoiceGstin } from '../store/cartActions';
import {
  selectCart,
  selectCartAddressId,
  selectCartSaved,
  selectCartVersion,
  selectDeliveryState,
} from '../store/cartSelectors';
import { flushCart } from '../store/cartSync';
import { placeOrder } from '../store/placeOrder';
import { sameData } from '../utils/sameData';
import { countOf } from '../utils/text';
import { useDelivery } from './useDelivery';
import { useInvoiceGstin } from './useInvoiceGstin';

function cartProblem({ violations }) {
  const lineCount = violations.filter(({ productId }) => productId).length;
  return lineCount > 0
    ? `Fix ${countOf(lineCount, 'line')} in the cart first.`
    : violations[0]?.message;
}

/** The buyer's choices at checkout, the `obstacle` to ordering if there is one, and `place`. */
export function useCheckout(profile, addresses) {
  const dispatch = useDispatch();
  const cart = useSelector(selectCart);
  const cartVersion = useSelector(selectCartVersion);
  const cartSaved = useSelector(selectCartSaved);
  const deliveryState = useSelector(selectDeliveryState);
  const addressId = useSelector(selectCartAddressId) ?? profile.billingAddressId;
  const address = addresses.find(({ id }) => id === addressId);
  const delivery = useDelivery(address?.pincode);
  const invoice = useInvoiceGstin(profile, deliveryState);
  const [paymentMethod, setPaymentMethod] = useState('online');
  const [refused, setRefused] = useState(null);
  const { gstin } = invoice;

  useFocusEffect(
    useCallback(() => {
      dispatch(refreshAccount());
    }, [dispatch]),
  );
  // The address decides the tax and the GSTIN the offer limits, so each has the server price again.
  useFocusEffect(
    useCallback(() => {
      dispatch(chooseInvoiceGstin(gstin));
      if (addressId) dispatch(flushCart());
      return () => dispatch(chooseInvoiceGstin(null));
    }, [dispatch, gstin, addressId]),
  );

  const choices = { addressId, gstin, paymentMethod };
  async function place() {
    setRefused(null);
    const { data, error } = await dispatch(
      placeOrder({ ...choices, expectedTotalPaise: cart.totalPaise, cartVersion }),
    );
    if (data) haptics.success();
    if (!error) return;
    haptics.warning();
    setRefused({ choices, error });
  }

  const noCredit = creditProblem(profile, cart.totalPaise)?.message;
  const cartObstacle = cartProblem(cart);
  return {
    cart,
    cartSaved,
    address,
    deliveryState,
    delivery,
    invoice,
    paymentMethod,
    setPaymentMethod,
    noCredit,
    place,
    refusal: sameData(refused?.choices, choices) ? refused.error : null,
    cartObstacle,
    obstacle:
      cartObstacle ??
      (address ? delivery.problem : 'Choose a delivery address.') ??
      invoice.problem ??
      (paymentMethod === 'credit' ? noCredit : null),
  };
}
