// The e-books against the W3C's own checker (Debian: apt-get install epubcheck).
import { realpath, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import which from 'which';
import { composeBook } from '../../app/src/features/book/book';
import { epubOf } from '../../app/src/features/book/epub';
import { suppliesFor } from '../support/book-supplies';
import { asServed, sampleBooks } from '../support/sample-books';
import { scratchFolder } from '../support/scratch-folder';

const epubcheck = which.sync('epubcheck', { nothrow: true });
if (!epubcheck) console.warn('Skipped: epubcheck is not installed.');

test.skipIf(!epubcheck).each(['english', 'arabic', 'awkward'])(
  'epubcheck has no warning for the %s book',
  async (name) => {
    const folder = await scratchFolder();
    const file = join(folder, 'book.epub');
    const story = asServed(sampleBooks[name]);
    await writeFile(file, epubOf(composeBook(story, suppliesFor(story)), new Date()));

    // Debian's command is a bare link to the jar.
    const [command, ...start] = (await realpath(epubcheck)).endsWith('.jar')
      ? ['java', '-jar', epubcheck]
      : [epubcheck];
    const { all } = await execa(command, [...start, '--failonwarnings', file], { all: true });
    expect(all).toContain('0 fatals / 0 errors / 0 warnings');
  },
);
