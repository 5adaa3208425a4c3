// Runs in a worker thread.
import { findSkus } from './find-skus.js';

export default ({ texts, skus }) => findSkus(texts, skus);
