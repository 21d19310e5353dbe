import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { composeBook } from '../../app/src/features/book/book';
import { epubOf } from '../../app/src/features/book/epub';
import { fileNameOf } from '../../app/src/features/book/file-name';
import { printedBook } from '../../app/src/features/book/printed-book';
import { suppliesFor } from '../support/book-supplies';
import { asServed, sampleBooks } from '../support/sample-books';

function make(sample, nickname?) {
  const story = asServed(sample, nickname);
  const book = composeBook(story, suppliesFor(story));
  const epub = epubOf(book, new Date());
  const files = unzipSync(epub);
  return {
    epub,
    files,
    read: (name) => strFromU8(files[`book/${name}`]),
    html: printedBook(book, 'a4'),
  };
}

test('the printed book and the e-book hold the same words, and say who made each picture', () => {
  const { html, read } = make(sampleBooks.english);
  for (const [index, { text }] of sampleBooks.english.pages.entries()) {
    expect(read(`page-${index + 1}.xhtml`)).toContain(text);
    expect(html).toContain(text);
  }
  for (const closing of [html, read('closing.xhtml')]) {
    expect(closing).toContain('Mia drew the picture on page 4.');
    expect(closing).toContain('generated the pictures on pages 1, 2 and 3');
  }
});

test('an e-book starts with its type, and a right-to-left one turns that way', () => {
  const { epub, read } = make(sampleBooks.arabic);
  expect(strFromU8(epub.slice(30, 58))).toBe('mimetypeapplication/epub+zip');
  expect(read('package.opf')).toContain('page-progression-direction="rtl"');
  expect(read('page-1.xhtml')).toContain('xml:lang="ar" dir="rtl"');
});

test('markup in a title, a name or a page stays text', () => {
  const { html, files } = make(sampleBooks.awkward, '<i>Mia</i>');
  const documents = Object.entries(files).flatMap(([name, bytes]) =>
    /\.(xhtml|opf)$/.test(name) ? strFromU8(bytes) : [],
  );
  for (const document of [html, ...documents]) {
    expect(document).not.toMatch(/<script|<img src=x|<b>|<i>|<!--|]]>|\uFFFF/);
  }
  expect(html).toContain('&lt;img src=x onerror=alert(1)&gt; &amp;amp;');
});

test('a file is named for its story, safely on any system', () => {
  const named = (title, nickname = 'Mia') => fileNameOf({ title, author: { nickname } });
  expect(named('Pip’s Day: 1/2?')).toBe('Pip’s Day 1 2 by Mia');
  expect(named('../../CON\u202E')).toBe('CON by Mia');
  expect(named('मीरा 🐢')).toBe('मीरा by Mia');
  const anyText = fc.string({ unit: 'binary', maxLength: 60, size: 'max' });
  const isSafe = (title, nickname) => {
    const name = `${named(title, nickname)}.epub`;
    expect(name).toMatch(/^[^\p{C}\\/:*?"<>|. ][^\p{C}\\/:*?"<>|.]*\.epub$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  };
  fc.assert(fc.property(anyText, anyText, isSafe), {
    seed: 7,
    examples: [['𠀀'.repeat(60), '𠀀'.repeat(20)]],
  });
});
