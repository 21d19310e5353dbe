// How a book looks. Lengths follow the sheet's width, since print engines disagree on a millimetre.
import { color } from '../../ui/tokens';
import type { Book } from './book';
import { LINE_HEIGHT } from './fit';
import { xml, type Markup } from './markup';

export const styleOf = ({ fonts }: Book): Markup => xml`
@font-face { font-family: Fredoka; font-weight: 600; src: url(${fonts.display}); }
@font-face { font-family: Lexend; src: url(${fonts.body}); }
* { box-sizing: border-box; margin: 0; }
body { color: ${color.ink}; font-family: Lexend, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, figcaption, .folio { font-family: Fredoka, sans-serif; font-weight: 600; }
.leaf { display: flex; flex-direction: column; padding: 7% 8% 4%; }
.leaf img { display: block; flex: none; margin: 0 auto; }

.cover { padding: 5%; color: ${color.white}; text-align: center; }
.gilt { display: flex; flex: 1; flex-direction: column; justify-content: center; padding: 6%; border: 3px solid ${color.butter}; border-radius: 1.5em; }
.window { width: 100%; aspect-ratio: 5 / 4; object-fit: cover; border: 0.6em solid ${color.cream}; border-radius: 36% 36% 4% 4% / 45% 45% 5% 5%; }
.cover h1 { margin: 0.6em 0 0.3em; line-height: 1.2; text-wrap: balance; }
.short { font-size: 3.8em; }
.long { font-size: 2.5em; }
.cover p { font-size: 1.7em; }

.picture { border-radius: 1.4em; }
.words { margin: auto 0; padding: 0.6em 0; line-height: ${LINE_HEIGHT}; white-space: pre-wrap; }
.folio { width: 2em; margin: 0 auto; border-radius: 1em; background: ${color.lilac}; line-height: 2em; text-align: center; }

.closing { text-align: center; }
.closing h2 { margin: auto 0 0.4em; color: ${color.grape}; font-size: 4em; }
.closing h3 { margin: 0.5em 0; font-size: 1.7em; }
.credits { margin-bottom: 1em; padding: 5%; border-radius: 1.5em; background: ${color.cream}; }
.credits p { margin-top: 0.4em; font-size: 1.15em; line-height: 1.45; text-wrap: balance; }
.author { width: 6em; }
.cast figure { display: inline-block; width: 8.5em; margin: 0.3em; vertical-align: top; }
.cast img { width: 5.5em; }
.imprint { margin-top: auto; padding-top: 1.5em; color: ${color.soft}; font-size: 0.75em; }
`;
