// The kinds of goods that sample brands make. Of each kind:
//   art       its drawing
//   tax       HSN code and GST rate
//   mrps      rupee MRPs that a range may have, and `packs` its possible pack sizes
//   sizes     what a range comes in, each with its effect on the MRP
//   colours   colours that are ordered by name, commonest first; without them a range has one look
//   use       the description's first sentence, and `features` the choices for its second
import { OFFICE_GOODS } from './office.js';
import { PAPER_GOODS } from './paper.js';
import { SCHOOL_GOODS } from './school.js';
import { SPORTS_GOODS } from './sports.js';
import { WRITING_GOODS } from './writing.js';

export const GOODS = {
  ...WRITING_GOODS,
  ...SCHOOL_GOODS,
  ...OFFICE_GOODS,
  ...PAPER_GOODS,
  ...SPORTS_GOODS,
};
