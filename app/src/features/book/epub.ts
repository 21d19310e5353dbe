// A book as EPUB 3. It reflows, so that a reader can change the size of the words.
import { strToU8, zipSync, type Zippable } from 'fflate';
import { directionOf, INTERFACE_LANGUAGE } from '../../text/languages';
import type { Book } from './book';
import { styleOf } from './book-style';
import { filesIn, render, xml, type BookFile, type Markup } from './markup';

export const EPUB_TYPE = 'application/epub+zip';

const DECLARATION = xml`<?xml version="1.0" encoding="UTF-8"?>`;

const CONTAINER = xml`${DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="book/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

const encode = (markup: Markup): Uint8Array => strToU8(render(markup, ({ name }) => name));

function xhtmlFile({ story: { title, language } }: Book, name: string, body: Markup): BookFile {
  const document = xml`${DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}" xml:lang="${language}" dir="${directionOf(language)}">
<head><title>${title}</title><link rel="stylesheet" href="book.css"/></head>
<body>${body}</body>
</html>`;
  return { name: `${name}.xhtml`, mimeType: 'application/xhtml+xml', bytes: encode(document) };
}

interface Contents {
  spine: BookFile[];
  navigation: BookFile;
  all: BookFile[];
}

function contentsOf(book: Book): Contents {
  const style = styleOf(book);
  const spine = book.leaves.map(({ name, markup }) => xhtmlFile(book, name, markup));
  const links = book.leaves.map(
    ({ name, label }) => xml`<li><a href="${name}.xhtml">${label}</a></li>`,
  );
  const navigation = xhtmlFile(
    book,
    'contents',
    xml`<nav epub:type="toc" lang="${INTERFACE_LANGUAGE}"><ol>${links}</ol></nav>`,
  );
  const all = [
    navigation,
    ...spine,
    { name: 'book.css', mimeType: 'text/css', bytes: encode(style) },
    ...filesIn([style, ...book.leaves.map(({ markup }) => markup)]),
  ];
  return { spine, navigation, all };
}

function packageDocument(
  { story, coverPicture }: Book,
  { spine, navigation, all }: Contents,
  madeAt: Date,
): Markup {
  const roles = new Map([
    [navigation, xml` properties="nav"`],
    [coverPicture, xml` properties="cover-image"`],
  ]);
  return xml`${DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="story">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="story">urn:uuid:${story.id}</dc:identifier>
<dc:title>${story.title}</dc:title>
<dc:creator>${story.author.nickname}</dc:creator>
<dc:language>${story.language}</dc:language>
<meta property="dcterms:modified">${madeAt.toISOString().replace(/\.\d+/, '')}</meta>
</metadata>
<manifest>${all.map((file) => xml`<item id="${file}" href="${file}" media-type="${file.mimeType}"${roles.get(file) ?? ''}/>`)}</manifest>
<spine page-progression-direction="${directionOf(story.language)}">${spine.map((file) => xml`<itemref idref="${file}"/>`)}</spine>
</package>`;
}

export function epubOf(book: Book, madeAt: Date): Uint8Array<ArrayBuffer> {
  const contents = contentsOf(book);
  const entries: Zippable = {
    // The format asks for this entry first, and not compressed.
    mimetype: [strToU8(EPUB_TYPE), { level: 0 }],
    'META-INF/container.xml': encode(CONTAINER),
    'book/package.opf': encode(packageDocument(book, contents, madeAt)),
  };
  for (const { name, mimeType, bytes } of contents.all) {
    entries[`book/${name}`] = [bytes, { level: mimeType === 'image/jpeg' ? 0 : 3 }];
  }
  return zipSync(entries);
}
