import { useEffect } from 'react';
import { useOrderNews } from '../../hooks/useOrderNews';
import { onNotificationTap, showNotification } from '../../services/notifications';

/** On a phone, news is a local notification. `onOpen` takes the order's id, if it is about one. */
export function OrderNews({ onOpen }) {
  useOrderNews(showNotification);
  useEffect(() => onNotificationTap(onOpen), [onOpen]);
  return null;
}
