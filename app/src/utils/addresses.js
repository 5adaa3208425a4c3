/** "4 Avenue Road, Bengaluru, Karnataka 560001" */
export const formatAddress = ({ line1, line2, city, state, pincode }) =>
  `${[line1, line2, city, state].filter(Boolean).join(', ')} ${pincode}`;
