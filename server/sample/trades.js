// What sample brands specialise in. Brand names are invented; a number after one is the size of
// its catalogue, and the rest are small.
const EVERYDAY =
  'Swift Nova Comet Breeze Orbit Zest Metro Pearl Ripple Spark Arrow Tempo Vista Pixel';
const SCHOOL = 'Scholar Sunny Rainbow Wonder Tiger Peacock Rocket Bloom Mango Merit Kite Firefly';
const OFFICE = 'Prime Classic Metro Sturdy Summit Delta Crest Bureau Anchor Regent Vertex Daily';
const PREMIUM = 'Heritage Regent Sovereign Laureate Marquis Opal Viceroy Signet Durbar Onyx';
const SPORT = 'League Striker Club Arena Victor Rally Stamina Captain Academy Trophy';
const GREEN = 'Earth Neem Banyan Monsoon Sapling Meadow Terra Bamboo Tulsi River';

const trade = (makes, series, goods, brands) => ({
  makes,
  series: series.split(' '),
  goods: goods.split(' '),
  brands: brands.split(', ').map((entry) => {
    const [, name, size] = entry.match(/^(\D+)(?: (\d+))?$/);
    return { name, size: size && Number(size) };
  }),
});

export const TRADES = [
  trade(
    'A full range for school and office',
    EVERYDAY,
    'ballPen gelPen notebook pencil eraser sharpener geometryBox marker highlighter crayons longBook clickPen glueStick boardMarker colourPencils buttonFolder tape stapler spiralNotebook sketchPens',
    'Akshavi 340, Lekhvana 120',
  ),
  trade(
    'Ball and gel pens',
    EVERYDAY,
    'gelPen ballPen clickPen ballPen gelPen mechanicalPencil highlighter',
    'Inkvara 180, Likhora 64, Nibbix Pens 48, Syahika, Penzavi, Dotvik Pens, Glydora, Jelvo, Rekhavi, Scrivoo, Tipzen Pens, Flonik, Writora, Zilpen, Qalmora',
  ),
  trade(
    'Gift pens and fountain pens',
    PREMIUM,
    'rollerPen fountainPen penSet',
    'Aurvelle 56, Rajnib, Montavar, Velmorin, Belcairn, Shahvane, Orlavane, Hastavar, Ellorin',
  ),
  trade(
    'Markers and highlighters',
    EVERYDAY,
    'marker boardMarker highlighter sketchPens',
    'Chinhex 44, Boldvik, Markavo, Neonika, Ujalix, Tagzor',
  ),
  trade(
    'Pencils, erasers and sharpeners',
    SCHOOL,
    'pencil eraser sharpener colourPencils mechanicalPencil',
    'Grafiro 60, Nokdar, Shishvi, Leadwyn, Mitavo, Chhilko, Pencora',
  ),
  trade(
    'Notebooks and exercise books',
    SCHOOL,
    'notebook longBook spiralNotebook drawingBook recycledNotebook register',
    'Pannavi 170, Kagzora 70, Vidyavel Books 46, Pothika, Rulvik Books, Adhyavi, Copyvan, Pathvika, Marjino, Gurukosh Books, Sabakra, Ezhuvi',
  ),
  trade(
    'Geometry boxes and instruments',
    SCHOOL,
    'geometryBox mechanicalPencil geometryBox sharpener',
    'Trikonix, Vrittam, Konavi, Arcvik, Jyamiro',
  ),
  trade(
    'Colours and craft kits',
    SCHOOL,
    'paintingKit crayons waterColours clayKit colourPencils sketchPens schoolKit drawingBook',
    'Rangvira 150, Chitrovi 50, Huevana, Titlora, Kalavik Crafts, Mittovi, Doodlavi, Tulivo, Indravi Colours, Varnoo',
  ),
  trade(
    'Files, folders and desk tools',
    OFFICE,
    'boxFile buttonFolder springFile displayFolder stapler recycledFile punch',
    'Daftrix 160, Filvora 58, Nathvik, Koshmark, Folvana, Bindavo, Orgavik, Dastavo Files, Clipvan, Kramora',
  ),
  trade(
    'Calculators',
    OFFICE,
    'calculator scientificCalculator calculator',
    'Ankvik 36, Ganitron, Hisabix, Sumvora, Digivel',
  ),
  trade(
    'Adhesives and tapes',
    OFFICE,
    'whiteGlue tape glueStick packingTape',
    'Chipkora 52, Jodvik, Gondix, Tapvana, Sealvo Tapes, Pakdor, Bondavi',
  ),
  trade(
    'Office paper, registers and diaries',
    OFFICE,
    'copierPaper register envelope diary stickyNotes',
    'Bahivan 80, Reamora Papers, Patravi, Dainvik Diaries, Shwetam Papers, Lifavo, Munimora, Quirevel',
  ),
  trade(
    'Recycled paper goods',
    GREEN,
    'recycledNotebook paperPen recycledPaper paperPencil recycledFile kraftEnvelope handmadeJournal',
    'Harivana 72, Punarvi Papers 40, Beejora, Vanvika, Mrittavi, Leafvan, Dharovi',
  ),
  trade(
    'Balls for school and club',
    SPORT,
    'football leatherBall volleyball tennisBall',
    'Khelvor 66, Maidanix Sports, Gendora, Seamvik, Kridavo Sports, Golvana, Uchhalo',
  ),
  trade('Yoga mats', GREEN, 'yogaMat corkMat yogaMat', 'Asanvi, Pranvora, Dhyanix, Yogvel'),
];

export const TOWNS =
  'Sivakasi Jalandhar Meerut Kolkata Rajkot Vapi Pune Coimbatore Noida Indore Mysuru Jaipur Ludhiana Hyderabad'.split(
    ' ',
  );
