// Gathers a story's pictures and the fonts, and hands the finished book to the device.
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { bundledBytes } from '../../platform/bundled-bytes';
import { jpegOf } from '../../platform/jpeg';
import { pictureUri } from '../../platform/picture-cache';
import { print, savePdf } from '../../platform/printing';
import { saveFile } from '../../platform/save-file';
import { composeBook, type BookStory, type Supplies } from './book';
import { EPUB_TYPE, epubOf } from './epub';
import { fileNameOf } from './file-name';
import { PAPERS, printedBook, type PaperName } from './printed-book';

export type BookFormat = 'print' | 'pdf' | 'epub';

async function gatherSupplies({ pages }: BookStory): Promise<Supplies> {
  const pictureOf = async (id: string, url: string) =>
    [id, await jpegOf(await pictureUri(url))] as const;
  const [display, body, ...pictures] = await Promise.all([
    bundledBytes(Fredoka_600SemiBold),
    bundledBytes(Lexend_400Regular),
    ...pages.flatMap(({ id, image }) => (image ? [pictureOf(id, image.url)] : [])),
  ]);
  return { pictures: new Map(pictures), fonts: { display, body } };
}

export async function makeBook(
  story: BookStory,
  format: BookFormat,
  paper: PaperName,
): Promise<void> {
  const book = composeBook(story, await gatherSupplies(story));
  const fileName = fileNameOf(story);
  if (format === 'epub') {
    return saveFile({
      name: `${fileName}.epub`,
      mimeType: EPUB_TYPE,
      bytes: epubOf(book, new Date()),
    });
  }
  const job = { html: printedBook(book, paper), fileName, paper: PAPERS[paper] };
  return format === 'pdf' ? savePdf(job) : print(job);
}
