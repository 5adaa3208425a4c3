/** Why goods cannot go to `code`, given its record if there is one; otherwise null. */
export const deliveryProblem = (code, record) =>
  record?.active ? null : { code: 'not_serviceable', message: `We don't deliver to ${code} yet.` };

/** The states that an address at this pincode can be in. */
export const statesOfPincode = (record) => [record.state, ...record.otherStates];
