/** GST state codes by today's state names. */
export const STATE_CODES = new Map([
  ['Andaman and Nicobar Islands', '35'],
  ['Andhra Pradesh', '37'],
  ['Arunachal Pradesh', '12'],
  ['Assam', '18'],
  ['Bihar', '10'],
  ['Chandigarh', '04'],
  ['Chhattisgarh', '22'],
  ['Dadra and Nagar Haveli and Daman and Diu', '26'],
  ['Delhi', '07'],
  ['Goa', '30'],
  ['Gujarat', '24'],
  ['Haryana', '06'],
  ['Himachal Pradesh', '02'],
  ['Jammu and Kashmir', '01'],
  ['Jharkhand', '20'],
  ['Karnataka', '29'],
  ['Kerala', '32'],
  ['Ladakh', '38'],
  ['Lakshadweep', '31'],
  ['Madhya Pradesh', '23'],
  ['Maharashtra', '27'],
  ['Manipur', '14'],
  ['Meghalaya', '17'],
  ['Mizoram', '15'],
  ['Nagaland', '13'],
  ['Odisha', '21'],
  ['Puducherry', '34'],
  ['Punjab', '03'],
  ['Rajasthan', '08'],
  ['Sikkim', '11'],
  ['Tamil Nadu', '33'],
  ['Telangana', '36'],
  ['Tripura', '16'],
  ['Uttar Pradesh', '09'],
  ['Uttarakhand', '05'],
  ['West Bengal', '19'],
]);

export const STATES = [...STATE_CODES.keys()];

export const stateOfCode = (code) => STATES.find((state) => STATE_CODES.get(state) === code);

const spelling = (name) => name.toLowerCase().replace(/^the\b|\band\b|[^a-z]/g, '');

const DADRA_AND_DAMAN = stateOfCode('26');
const OTHER_NAMES = [
  ['Andaman and Nicobar', 'Andaman and Nicobar Islands'],
  ['Chattisgarh', 'Chhattisgarh'],
  ['Dadra and Nagar Haveli', DADRA_AND_DAMAN],
  ['Daman and Diu', DADRA_AND_DAMAN],
  ['NCT of Delhi', 'Delhi'],
  ['New Delhi', 'Delhi'],
  ['Orissa', 'Odisha'],
  ['Pondicherry', 'Puducherry'],
  ['Uttaranchal', 'Uttarakhand'],
];
const BY_SPELLING = new Map(
  [...STATES.map((state) => [state, state]), ...OTHER_NAMES].map(([name, state]) => [
    spelling(name),
    state,
  ]),
);

/** Today's name for a state as people write it ("TAMILNADU", "Jammu & Kashmir", "Orissa"). */
export const stateNamed = (name) => BY_SPELLING.get(spelling(name));

const WITHOUT_LEGISLATURE = ['04', '26', '31', '35', '38'];

/** What the state's half of the tax is called on this seller's bills. */
export const stateTaxName = (sellerState) =>
  WITHOUT_LEGISLATURE.includes(STATE_CODES.get(sellerState)) ? 'UTGST' : 'SGST';
