// The categories that every shop starts with. Keywords say what the goods are for, who uses them
// and what the trade calls them; search reads them.
const GROUPS = [
  [
    'writing-instruments',
    'Writing Instruments',
    'writing, write',
    [
      [
        'ball-pens',
        'Ball Pens',
        'ballpoint, ballpen, dot pen, refill, everyday writing, billing, counter, forms, use and throw',
      ],
      [
        'gel-pens',
        'Gel Pens',
        'exam, exams, test, board exam, student, smooth writing, neat handwriting, notes, waterproof ink',
      ],
      [
        'premium-gift-pens',
        'Premium Gift Pens',
        'gift, gifting, present, corporate gift, Diwali, farewell, award, executive, signature, luxury, calligraphy, ink pen',
      ],
      [
        'markers',
        'Markers',
        'marking, labelling, teacher, classroom, board, presentation, meeting, carton, felt tip',
      ],
      [
        'highlighters',
        'Highlighters',
        'highlight, underline, revision, study, reading, fluorescent, neon, text marker',
      ],
      [
        'pencils',
        'Pencils',
        'graphite, lead, drawing, sketching, shading, children, kids, primary school, handwriting practice',
      ],
    ],
  ],
  [
    'school-and-student',
    'School and Student',
    'school, student, back to school',
    [
      [
        'notebooks',
        'Notebooks',
        'copy, copies, exercise book, long book, classwork, homework, notes, college, rough book, tuition',
      ],
      [
        'geometry-boxes',
        'Geometry Boxes',
        'compass box, instrument box, maths, mathematics, protractor, divider, set square, circles, angles, measuring, trigonometry',
      ],
      [
        'art-and-craft-kits',
        'Art and Craft Kits',
        'hobby, activity, project, DIY, kids, children, creative, birthday, return gift, summer camp',
      ],
      [
        'colours-and-crayons',
        'Colours and Crayons',
        'colors, colouring, coloring, painting, paint, drawing, art class, artist, kids, children',
      ],
      [
        'erasers-and-sharpeners',
        'Erasers and Sharpeners',
        'rubber, rub out, erase, correct mistakes, sharpen, pencil cutter, kids',
      ],
    ],
  ],
  [
    'office-and-corporate',
    'Office and Corporate',
    'office, corporate, business, workplace',
    [
      [
        'files',
        'Files',
        'filing, records, paperwork, documents, archive, accounts, bills, invoices, storing, audit, binder, organise papers',
      ],
      [
        'folders',
        'Folders',
        'documents, document holder, certificates, carry papers, interview, resume, conference, seminar, sleeve, organise papers',
      ],
      [
        'calculators',
        'Calculators',
        'calci, calculate, adding, numbers, sums, arithmetic, accounts, accountant, billing, shop counter, tax',
      ],
      [
        'adhesives',
        'Adhesives',
        'glue, gum, gum bottle, paste, stick, sticking, fix, bond, craft, project',
      ],
      [
        'tapes',
        'Tapes',
        'sticky tape, adhesive tape, packing, packaging, sealing, seal boxes, carton, parcel, courier, wrapping',
      ],
      [
        'registers-and-diaries',
        'Registers and Diaries',
        'ledger, khata, accounts, bookkeeping, attendance, record keeping, planner, journal, appointments, new year',
      ],
      [
        'copier-paper',
        'Copier Paper',
        'printer paper, printing, printout, photocopy, ream, sheets, laser, inkjet, white paper',
      ],
      [
        'envelopes',
        'Envelopes',
        'cover, lifafa, letter, post, mail, mailing, courier, dispatch, cheque',
      ],
      [
        'staplers-and-punches',
        'Staplers and Punches',
        'staple, stapling, pin papers together, fasten, binding, hole punch, punching machine, desk',
      ],
    ],
  ],
  [
    'sports',
    'Sports',
    'sport, games, play, PT, physical education',
    [
      [
        'cricket-balls',
        'Cricket Balls',
        'bowling, batting, nets, gully cricket, match, tournament, academy, coaching',
      ],
      [
        'volleyballs',
        'Volleyballs',
        'volley ball, court, beach, smash, team game, tournament, playground',
      ],
      [
        'footballs',
        'Footballs',
        'soccer, foot ball, kick, goal, turf, team game, tournament, playground',
      ],
      [
        'yoga-mats',
        'Yoga Mats',
        'exercise, fitness, workout, gym, meditation, stretching, pilates, asana, wellness',
      ],
    ],
  ],
];

export const STANDARD_CATEGORIES = GROUPS.flatMap(([id, name, keywords, children]) => [
  { id, name, parentId: null, keywords },
  ...children.map((child) => ({ id: child[0], name: child[1], parentId: id, keywords: child[2] })),
]).map((category, index) => ({ ...category, sort: (index + 1) * 10 }));
