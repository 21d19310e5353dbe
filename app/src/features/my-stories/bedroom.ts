// The wall behind a child's own shelf: wallpaper, and bunting where there is room for it.
import { path, repeat } from '@storytelling/art/draw/geometry';
import { line, place, shape } from '@storytelling/art/draw/svg';
import { backdrops, type Backdrop } from '../../ui/backdrops';

const FLAGS = ['#FF9DB4', '#7CCBF5', '#8FDDB0', '#B7A6FA'] as const;

function bunting(left: number, span: number): string {
  const count = Math.floor(span / 52);
  if (count < 4) return '';
  return (
    line(path`M${left} -2q${span / 2} 68 ${span} 0`, '#C9843F', 2.5) +
    repeat(count, (index) => {
      const along = (index + 1) / (count + 1);
      return place(shape('M-18 0H18L0 38Z', FLAGS[index % FLAGS.length] ?? FLAGS[0]), {
        x: left + span * along,
        y: 136 * along * (1 - along) - 2,
        rotate: (7700 / span) * (1 - 2 * along),
      });
    })
  );
}

export const bedroom: Backdrop = {
  color: backdrops.wallpaper.color,
  draw: (width, height) => backdrops.wallpaper.draw(width, height) + bunting(420, width - 700),
};
