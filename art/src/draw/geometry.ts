// Path data for simple forms. Closed ones run clockwise, so joining several gives their union.

export type Point = readonly [x: number, y: number];

/** One decimal is finer than any screen shows, and keeps the markup short. */
export const round = (value: number): number => Math.round(value * 10) / 10;

/** A template tag for path data, which rounds every number put into it. */
export const path = (parts: TemplateStringsArray, ...values: number[]): string =>
  parts.reduce((data, part, index) => data + round(values[index - 1] ?? 0) + part);

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  path`M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * round(rx)} 0a${rx} ${ry} 0 1 1 ${-2 * round(rx)} 0Z`;

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  if (radius === 0) return path`M${x} ${y}h${width}v${height}h${-width}Z`;
  const r = Math.min(radius, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  return (
    path`M${x + r} ${y}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}` +
    path`h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}Z`
  );
}

/** A round-topped doorway standing on (x, y). */
export const arch = (x: number, y: number, width: number, height: number): string =>
  path`M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`;

/** A triangle standing on (x, y). */
export const peak = (x: number, y: number, width: number, height: number): string =>
  path`M${x - width / 2} ${y}L${x} ${y - height}L${x + width / 2} ${y}Z`;

const polygon = (points: readonly Point[]): string =>
  `M${points.map(([x, y]) => path`${x} ${y}`).join('L')}Z`;

/** The point at `degrees` clockwise from the top of an oval. */
export function around(x: number, y: number, degrees: number, rx: number, ry = rx): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x + rx * Math.sin(angle), y - ry * Math.cos(angle)];
}

/** Circles set evenly round a centre: petals, a mane, a woolly cloud. */
export const ring = (x: number, y: number, count: number, radius: number, size: number): string =>
  repeat(count, (index) => oval(...around(x, y, (index * 360) / count, radius), size));

export const star = (x: number, y: number, radius: number, points = 5, waist = 0.48): string =>
  polygon(
    Array.from({ length: points * 2 }, (_, index) =>
      around(x, y, (index * 180) / points, index % 2 ? radius * waist : radius),
    ),
  );

export const sparkle = (x: number, y: number, r: number): string =>
  path`M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}Z`;

export const heart = (x: number, y: number, r: number): string =>
  path`M${x} ${y + r}c${-1.9 * r} ${-1.2 * r} ${-0.6 * r} ${-2.5 * r} 0 ${-1.45 * r}` +
  path`c${0.6 * r} ${-1.05 * r} ${1.9 * r} ${0.25 * r} 0 ${1.45 * r}Z`;

export const drop = (x: number, y: number, r: number): string =>
  path`M${x} ${y - 2 * r}q${r} ${1.3 * r} ${r} ${2 * r}a${r} ${r} 0 0 1 ${-2 * r} 0q0 ${-0.7 * r} ${r} ${-2 * r}Z`;

/** A leaf growing from (x, y), `degrees` clockwise from upright. */
export function leaf(x: number, y: number, length: number, degrees: number, fat = 32): string {
  const [tipX, tipY] = around(x, y, degrees, length);
  const [leftX, leftY] = around(x, y, degrees - fat, length * 0.6);
  const [rightX, rightY] = around(x, y, degrees + fat, length * 0.6);
  return path`M${x} ${y}Q${leftX} ${leftY} ${tipX} ${tipY}Q${rightX} ${rightY} ${x} ${y}Z`;
}

/** A start, the point that the curve bends towards, and an end. */
export type Curve = readonly [Point, Point, Point];

function along([start, bend, end]: Curve, share: number): Point {
  const at = (axis: 0 | 1): number =>
    (1 - share) ** 2 * start[axis] + 2 * share * (1 - share) * bend[axis] + share ** 2 * end[axis];
  return [at(0), at(1)];
}

const TUBE_STEPS = 12;

/** A tapering, round-ended tube over the first `reach` of a curve: a limb, a sleeve, a trunk. */
export function tube(curve: Curve, startWidth: number, endWidth: number, reach = 1): string {
  const edge = (step: number, side: number): string => {
    const share = (step / TUBE_STEPS) * reach;
    const [x, y] = along(curve, share);
    const [nextX, nextY] = along(curve, share + 0.01);
    const width = startWidth + ((endWidth - startWidth) * step) / TUBE_STEPS;
    const offset = (side * width) / 2 / (Math.hypot(nextX - x, nextY - y) || 1);
    return path`${x + (nextY - y) * offset} ${y - (nextX - x) * offset}`;
  };
  const out = repeat(TUBE_STEPS, (step) => `L${edge(step + 1, 1)}`);
  const back = repeat(TUBE_STEPS, (step) => `L${edge(TUBE_STEPS - 1 - step, -1)}`);
  return `M${edge(0, 1)}${out}A1 1 0 0 1 ${edge(TUBE_STEPS, -1)}${back}A1 1 0 0 1 ${edge(0, 1)}Z`;
}
