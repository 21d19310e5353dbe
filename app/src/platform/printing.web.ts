// Printing in a browser, from a frame out of sight. Its print dialog also makes the PDF: only the
// browser's own engine can shape every script that a child may write in.
import type { PrintJob } from './printing';

export const PDF_COMES_FROM_PRINT_DIALOG: boolean = true;

export async function print({ html, fileName }: PrintJob): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = fileName;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;top:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;

  // A browser names the PDF after the outer page.
  const { title } = document;
  document.title = fileName;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = title;
    frame.remove();
  });
  frame.contentWindow?.print();
}

export const savePdf = (job: PrintJob): Promise<void> => print(job);
