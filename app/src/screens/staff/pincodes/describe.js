import { countOf } from '../../../utils/text';

export const placeOf = ({ district, state, otherStates }) =>
  `${district}, ${[state, ...otherStates].join(' or ')}`;

export const serviceOf = ({ active, deliveryDays }) =>
  active ? countOf(deliveryDays, 'day') : 'Switched off';
