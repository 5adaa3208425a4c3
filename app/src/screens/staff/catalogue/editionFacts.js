import { countOf } from '../../../utils/text';

/** "2027 · 24 pages · Link" */
export const editionFacts = ({ edition, pageCount, source }) =>
  [edition, pageCount && countOf(pageCount, 'page'), { link: 'Link', scan: 'Scan' }[source]]
    .filter(Boolean)
    .join(' · ');
