// Making a real book of a story.
import { counted } from '../numbers';

export const book = {
  title: 'Make a book',
  heading: (nickname: string): string => `A real book, by ${nickname}`,
  contents: (pages: number): string =>
    `A cover, ${counted(pages, 'page')} and a closing page that says who made it. Always free, and made on this device.`,
  lookInside: 'Look inside',
  paper: 'Paper size',
  papers: { a4: 'A4', letter: 'US Letter' },
  formats: {
    print: { label: 'Print', description: 'One page to a sheet, ready to staple.' },
    pdf: { label: 'Save as PDF', description: 'To send to family, or to a print shop.' },
    epub: { label: 'Save as EPUB', description: 'For e-readers and book apps.' },
  },
  pdfInBrowser: 'Choose “Save as PDF” in the window that opens.',
  failed: 'The book couldn’t be made. Check the connection and try again.',
  imprint:
    'Made with Children Storytelling. Pictures may include Noto Emoji by Google (Apache 2.0).',
};
