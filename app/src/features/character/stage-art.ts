// The little theatre that a character is tried out in, 400 by 500.
import { WHITE } from '@storytelling/art/draw/color';
import { box, oval, repeat, sparkle } from '@storytelling/art/draw/geometry';
import { line, paired, shape, svgDocument } from '@storytelling/art/draw/svg';
import { color } from '../../ui/tokens';

export const STAGE_SHAPE = 400 / 500;

const BRAID = '#FFD666';

const curtain =
  shape('M201 0H126Q128 190 178 300Q158 400 162 494H201Z', '#D8436B') +
  line('M176 40Q174 190 191 288M150 40Q152 180 184 288M189 322Q181 410 183 486', '#B52A54', 5) +
  line('M178 304h30', BRAID, 14);

const pelmet = (y: number): string => repeat(6, (swag) => oval(swag * 67 - 167.5, y, 40));

export const STAGE_SVG = svgDocument(
  [-200, 0, 400, 500],
  shape(box(-200, 0, 400, 500), '#8FD5F8') +
    shape(oval(0, 270, 196), '#B2E3FB') +
    shape(oval(0, 270, 150), '#DDF4FB') +
    shape(sparkle(-84, 104, 12) + sparkle(88, 96, 8) + sparkle(112, 150, 5), WHITE) +
    shape(box(-200, 420, 400, 80), color.wood) +
    line('M-200 448H200M-200 478H200', '#D18F4C', 2) +
    shape(oval(0, 460, 128, 24), '#FFE7AE') +
    shape(oval(0, 462, 76, 12), '#E3C78F') +
    paired(curtain) +
    shape(pelmet(27), BRAID) +
    shape(pelmet(20), color.berry) +
    shape(box(-200, 492, 400, 8), BRAID),
);
