// Shows a child's drawing, and draws it again only when it has really changed.
import type { Drawing } from '@storytelling/art/drawing/drawing';
import { drawingSvg, type Scrapbook } from '@storytelling/art/drawing/drawing-svg';
import { memo, type ReactNode } from 'react';
import { stickers } from '../../generated/stickers';
import { SvgView } from './svg-view';

export interface DrawingViewProps {
  drawing: Drawing;
  characters: Scrapbook['characters'];
}

function Picture({ drawing, characters }: DrawingViewProps): ReactNode {
  return <SvgView svg={drawingSvg(drawing, { characters, stickers })} width="100%" height="100%" />;
}

// The editor hands over an equal but new cast at every keystroke.
export const DrawingView = memo(
  Picture,
  (was, now) =>
    was.drawing === now.drawing &&
    JSON.stringify(was.characters) === JSON.stringify(now.characters),
);
