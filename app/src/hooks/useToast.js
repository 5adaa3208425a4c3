import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/toast';

/** `toast(message, tone?)` */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback((message, tone) => dispatch(showToast(message, tone)), [dispatch]);
}
