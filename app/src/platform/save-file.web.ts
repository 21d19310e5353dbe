// Hands a file to the parent as a download.
import type { FileToSave } from './save-file';

/** The browser reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export async function saveFile({ name, mimeType, bytes }: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
