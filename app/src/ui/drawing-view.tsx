// Shows a child's drawing, and draws it again only when it has really changed.
import { useIsFocused } from '@react-navigation/native';
import type { Drawing } from '@storytelling/art/drawing/drawing';
import { drawingSvg, type Scrapbook } from '@storytelling/art/drawing/drawing-svg';
import { memo, useState, type ReactNode } from 'react';
import { stickers } from '../../generated/stickers';
import { SvgView } from './svg-view';

export interface DrawingViewProps {
  drawing: Drawing;
  characters: Scrapbook['characters'];
}

function Picture({ drawing, characters }: DrawingViewProps): ReactNode {
  // The editor and the shelf lie under the easel, and would draw it all again after every line.
  const [seen, setSeen] = useState(drawing);
  if (useIsFocused() && seen !== drawing) setSeen(drawing);
  return <SvgView svg={drawingSvg(seen, { characters, stickers })} width="100%" height="100%" />;
}

// The editor hands over an equal but new cast at every keystroke.
export const DrawingView = memo(
  Picture,
  (was, now) =>
    was.drawing === now.drawing &&
    JSON.stringify(was.characters) === JSON.stringify(now.characters),
);
