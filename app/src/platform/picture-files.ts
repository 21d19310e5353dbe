// Picture files on a tablet or phone. The system may clear fetched ones, but not kept ones.
import { Directory, File, Paths } from 'expo-file-system';

function fileIn(root: Directory, name: string): File {
  const folder = new Directory(root, 'pictures');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** A local address for the picture, which is fetched only if it is not here yet. */
export async function openPictureFile(name: string, url: string): Promise<string> {
  const kept = fileIn(Paths.document, name);
  if (kept.exists) return kept.uri;
  const fetched = fileIn(Paths.cache, name);
  if (!fetched.exists) {
    // Android leaves half a file behind when a download fails.
    const partial = fileIn(Paths.cache, `${name}.part`);
    await File.downloadFileAsync(url, partial, { idempotent: true });
    await partial.move(fetched);
  }
  return fetched.uri;
}

export async function keepPictureFile(name: string): Promise<void> {
  const kept = fileIn(Paths.document, name);
  if (!kept.exists) await fileIn(Paths.cache, name).copy(kept);
}

export async function removePictureFile(name: string): Promise<void> {
  for (const file of [fileIn(Paths.document, name), fileIn(Paths.cache, name)]) {
    if (file.exists) file.delete();
  }
}
