import { useSelector } from 'react-redux';
import { selectOnline } from '../store/connection';

export const useOnline = () => useSelector(selectOnline);
