import { saveLargeFile } from '../files/large-files.js';
import { readUpload } from '../files/uploads.js';
import { addCatalogues, savePageTexts } from './records.js';

const READER = { module: new URL('read-upload.js', import.meta.url), megabytes: 400 };

/** Reads the request's PDF, then stores it with its text, all or nothing. Gives the catalogue's id. */
export async function uploadCatalogue(shop, brandId, request) {
  const texts = await readUpload(READER, request);
  return saveLargeFile(shop.store, request.body, async (tx, fileId) => {
    const catalogue = {
      ...request.query,
      brandId,
      source: texts.some(Boolean) ? 'file' : 'scan',
      fileId,
      pageCount: texts.length,
      sizeBytes: request.body.length,
    };
    const [id] = await addCatalogues(tx, [catalogue], shop.now());
    await savePageTexts(tx, id, texts);
    return id;
  });
}
