// The mark that a crayon leaves.
import { getStroke } from 'perfect-freehand';
import { round } from '../draw/geometry';
import { pointsOf, type Point, type Stroke } from './drawing';

/** Strokes are stored with few points, and the outline needs close ones to keep to its path. */
const STEP = 6;

function filledIn(points: Point[]): Point[] {
  return points.flatMap(([x, y], index) => {
    const [fromX, fromY] = points[index - 1] ?? [x, y];
    // The cap bounds the work for a stroke that leaps about the canvas.
    const steps = Math.min(8, Math.ceil(Math.hypot(x - fromX, y - fromY) / STEP) || 1);
    return Array.from({ length: steps }, (_, step): Point => {
      const along = (step + 1) / steps;
      return [fromX + (x - fromX) * along, fromY + (y - fromY) * along];
    });
  });
}

/** Path data for the stroke's outline, to be filled with its colour. */
export function crayonOutline(stroke: Stroke): string {
  const outline = getStroke(filledIn(pointsOf(stroke)), {
    size: stroke.size,
    thinning: 0,
    smoothing: 0.25,
    streamline: 0.4,
    last: true,
  });
  return outline.length ? `M${outline.map((point) => point.map(round).join(' ')).join(' ')}Z` : '';
}
