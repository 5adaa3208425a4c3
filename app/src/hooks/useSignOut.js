import { useDispatch } from 'react-redux';
import { forgetLink } from '../navigation/links';
import { signOut } from '../store/account';

export function useSignOut() {
  const dispatch = useDispatch();
  return () => dispatch(signOut()).then(forgetLink);
}
