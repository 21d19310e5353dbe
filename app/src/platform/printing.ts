// Printing a web page, and making a PDF of it, with the system's own engine.
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { saveFile } from './save-file';

export interface PrintJob {
  html: string;
  /** Without its ending. */
  fileName: string;
  /** In points. */
  paper: { width: number; height: number };
}

export const PDF_COMES_FROM_PRINT_DIALOG: boolean = false;

export async function print({ html, paper }: PrintJob): Promise<void> {
  await printAsync({ html, ...paper }).catch((error: { code?: string }) => {
    // This is how iOS says that the parent closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function savePdf({ html, fileName, paper }: PrintJob): Promise<void> {
  const pdf = new File((await printToFileAsync({ html, ...paper })).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  await saveFile({ name: `${fileName}.pdf`, mimeType: 'application/pdf', bytes });
}
