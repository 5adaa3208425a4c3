import { getDocumentAsync } from 'expo-document-picker';
import { pickedBytes } from './pickedBytes';

export const MEGABYTE = 1024 * 1024;

/** How long a call that carries a file may take, on a slow line. */
export const UPLOAD_TIMEOUT_MS = 15 * 60_000;

const refused = (message) => ({ error: { message } });

/**
 * Lets the user choose a file. Gives `{ data: { name, bytes } }`, with bytes for the `file` of a
 * request, or `{ error }`, or `{}` if none was chosen. The bytes are read at once, so that what is
 * sent stays what was previewed, even if the file is saved again.
 */
export async function pickFile({ type, maxMegabytes }) {
  try {
    const { canceled, assets } = await getDocumentAsync({ type, base64: false });
    if (canceled) return {};
    const [asset] = assets;
    if (asset.size > maxMegabytes * MEGABYTE) {
      const megabytes = Math.ceil((asset.size / MEGABYTE) * 10) / 10;
      return refused(`${asset.name} is ${megabytes} MB, and the limit is ${maxMegabytes} MB.`);
    }
    return { data: { name: asset.name, bytes: await pickedBytes(asset) } };
  } catch {
    return refused('That file could not be opened. Save it on this device and choose it again.');
  }
}
