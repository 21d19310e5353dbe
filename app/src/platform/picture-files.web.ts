// Picture files in a browser. Fetched ones last as long as the tab; kept ones are in IndexedDB.
import { createStore, del, get, set } from 'idb-keyval';

const kept = createStore('pictures', 'pictures');
const fetched = new Map<string, Blob>();

/** A local address for the picture, which is fetched only if it is not here yet. */
export async function openPictureFile(name: string, url: string): Promise<string> {
  let picture = await get<Blob>(name, kept).catch(() => undefined);
  if (!picture) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`A picture was answered with ${response.status}`);
    picture = await response.blob();
    fetched.set(name, picture);
  }
  return URL.createObjectURL(picture);
}

export async function keepPictureFile(name: string): Promise<void> {
  const picture = fetched.get(name);
  if (picture) await set(name, picture, kept);
  fetched.delete(name);
}

export async function removePictureFile(name: string): Promise<void> {
  fetched.delete(name);
  await del(name, kept);
}
