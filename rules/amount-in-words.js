const UNDER_TWENTY = (
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen ' +
  'Fifteen Sixteen Seventeen Eighteen Nineteen'
).split(' ');
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  [1_00_00_000, 'Crore'],
  [1_00_000, 'Lakh'],
  [1000, 'Thousand'],
  [100, 'Hundred'],
];

function inWords(number) {
  if (number < 20) return UNDER_TWENTY[number];
  const [size, name] = SCALES.find(([scale]) => number >= scale) ?? [10];
  const count = Math.floor(number / size);
  const head = name ? `${inWords(count)} ${name}` : TENS[count - 2];
  return number % size ? `${head} ${inWords(number % size)}` : head;
}

/** 12345650 → "Rupees One Lakh Twenty Three Thousand Four Hundred Fifty Six and Fifty Paise Only" */
export function amountInWords(paise) {
  const fraction = paise % 100 ? ` and ${inWords(paise % 100)} Paise` : '';
  return `Rupees ${inWords(Math.floor(paise / 100))}${fraction} Only`;
}
