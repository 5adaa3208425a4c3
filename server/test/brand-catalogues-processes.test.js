import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { actorsFor } from './support/actors.js';
import { pdfOf } from './support/pdf.js';
import { cleanUp, newStorage, startServer } from './support/processes.js';

after(cleanUp);

test('what one server process is given, another shows at once', async () => {
  const storage = await newStorage();
  const one = await actorsFor((await startServer('demo', storage)).url);
  const { url } = await startServer('demo', storage);
  const other = await actorsFor(url);
  const { id, brandId } = await one.addProduct({ sku: 'A-1' });
  const seen = async () => (await other.staff.get(`/brands/${brandId}`)).catalogues;

  const pdf = await pdfOf(['A-1', 'B-1']);
  const uploaded = await one.staff.post(`/staff/brands/${brandId}/catalogues?title=Pens`, pdf);
  assert.deepEqual((await seen())[0].pages, { [id]: [1] });
  const { pathname, search } = new URL(uploaded.pdfUrl);
  assert.ok((await other.anyone.get(pathname + search)).equals(pdf));

  await one.staff.patch(`/staff/products/${id}`, { sku: 'B-1' });
  assert.deepEqual((await seen())[0].pages, { [id]: [2] });
  await one.staff.patch(`/staff/catalogues/${uploaded.id}`, { active: false });
  assert.deepEqual(await seen(), []);
});
