// Hands a file to the parent through the system's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileToSave {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export async function saveFile({ name, mimeType, bytes }: FileToSave): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next one.
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
