// The one template behind print, PDF and EPUB: a story as leaves of XHTML, and the files they show.
import type { Schemas } from '@storytelling/api';
import { coverSvg } from '@storytelling/art/cover/cover';
import { drawingSvg } from '@storytelling/art/drawing/drawing-svg';
import { avatarSvg } from '@storytelling/art/puppet/avatar';
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import { strToU8 } from 'fflate';
import { stickers } from '../../../generated/stickers';
import { creditsOf } from '../../text/credits';
import { directionOf, INTERFACE_LANGUAGE } from '../../text/languages';
import { lengthOf } from '../../text/length';
import { t } from '../../text/t';
import { genreLooks } from '../../ui/story-kinds';
import { fitOf } from './fit';
import { xml, type BookFile, type Markup } from './markup';

export type BookStory = Pick<
  Schemas['Story'],
  'id' | 'title' | 'genre' | 'theme' | 'language' | 'author' | 'pages' | 'characters'
>;

/** What has to be fetched before a book can be made. */
export interface Supplies {
  /** JPEG, by page id. */
  pictures: ReadonlyMap<string, Uint8Array>;
  /** TrueType. */
  fonts: Record<'display' | 'body', Uint8Array>;
}

interface BookLeaf {
  name: string;
  /** For the table of contents. */
  label: string;
  markup: Markup;
}

export interface Book {
  story: BookStory;
  leaves: BookLeaf[];
  coverPicture: BookFile;
  fonts: Record<'display' | 'body', BookFile>;
}

const LONG_TITLE = 24;
const IN_ENGLISH = xml`lang="${INTERFACE_LANGUAGE}" dir="${directionOf(INTERFACE_LANGUAGE)}"`;

const svgFile = (name: string, svg: string): BookFile => ({
  name: `${name}.svg`,
  mimeType: 'image/svg+xml',
  bytes: strToU8(svg),
});

function picturesOf(
  { pages, characters }: BookStory,
  supplies: Supplies,
): (BookFile | undefined)[] {
  return pages.map(({ id, drawing }, index) => {
    const name = `picture-${index + 1}`;
    const bytes = supplies.pictures.get(id);
    if (bytes) return { name: `${name}.jpg`, mimeType: 'image/jpeg', bytes };
    return drawing ? svgFile(name, drawingSvg(drawing, { characters, stickers })) : undefined;
  });
}

function coverLeaf({ title, genre, author }: BookStory, picture: BookFile): BookLeaf {
  const markup = xml`<section class="leaf cover" style="background-color:${genreLooks[genre].cover}">
<div class="gilt">
<img class="window" src="${picture}" alt=""/>
<h1 class="${lengthOf(title) > LONG_TITLE ? 'long' : 'short'}">${title}</h1>
<p ${IN_ENGLISH}>${t.common.by(author.nickname)}</p>
</div>
</section>`;
  return { name: 'cover', label: t.reader.cover, markup };
}

function pageLeaf(text: string, number: number, picture: BookFile | undefined): BookLeaf {
  const words = text.trimEnd();
  const fit = fitOf(words, picture !== undefined);
  const markup = xml`<section class="leaf page">
${picture ? xml`<img class="picture" style="width:${fit.picturePercent}%" src="${picture}" alt="${t.reader.picture(number)}"/>` : ''}
<p class="words" style="font-size:${fit.em}em">${words}</p>
<p class="folio">${number}</p>
</section>`;
  return { name: `page-${number}`, label: t.reader.page(number), markup };
}

function closingLeaf(story: BookStory): BookLeaf {
  const cast = story.characters.map(
    (character, index) =>
      xml`<figure><img src="${svgFile(`character-${index + 1}`, portraitSvg(character))}" alt=""/><figcaption dir="auto">${character.name}</figcaption></figure>`,
  );
  const markup = xml`<section class="leaf closing" ${IN_ENGLISH}>
<h2>${t.reader.theEnd}</h2>
<div class="credits">
<img class="author" src="${svgFile('author', avatarSvg(story.author))}" alt=""/>
<h3>${t.reader.whoMadeThis}</h3>
${creditsOf(story).map(({ text }) => xml`<p>${text}</p>`)}
</div>
${cast.length > 0 ? xml`<h3>${t.reader.starring}</h3><div class="cast">${cast}</div>` : ''}
<p class="imprint">${t.book.imprint}</p>
</section>`;
  return { name: 'closing', label: t.reader.whoMadeThis, markup };
}

export function composeBook(story: BookStory, supplies: Supplies): Book {
  const pictures = picturesOf(story, supplies);
  const coverPicture =
    pictures.find(Boolean) ?? svgFile('cover', coverSvg(story.genre, story.theme));
  const font = (name: keyof Supplies['fonts']): BookFile => ({
    name: `${name}.ttf`,
    mimeType: 'font/ttf',
    bytes: supplies.fonts[name],
  });
  return {
    story,
    coverPicture,
    fonts: { display: font('display'), body: font('body') },
    leaves: [
      coverLeaf(story, coverPicture),
      ...story.pages.map(({ text }, index) => pageLeaf(text, index + 1, pictures[index])),
      closingLeaf(story),
    ],
  };
}
