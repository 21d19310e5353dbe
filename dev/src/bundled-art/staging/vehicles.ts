// Vehicles that the cast can be seen inside. Each faces right and stands on the origin.
import { GOLD, WHITE, darken, lighten } from '@storytelling/art/draw/color';
import { box, leaf, oval, repeat, star, type Point } from '@storytelling/art/draw/geometry';
import { glow, glowing } from '@storytelling/art/draw/light';
import { line, patch, shape } from '@storytelling/art/draw/svg';
import type { Layers } from '@storytelling/art/scenery/setting';
import type { Zone } from './stage';

export interface Vehicle extends Layers {
  /** Where each passenger's head goes, the driver's first. */
  seats: Point[];
  passengerScale: number;
  /** Passengers look out of windows, so only their heads are drawn. */
  isClosed?: boolean;
  width: number;
  height: number;
  zone: Zone;
  climb?: number;
}

const RED = '#e8535e';
const GLASS = '#cdeefb';
const SAIL = '#fffaf0';

const wheel = (x: number, radius: number): string =>
  shape(oval(x, -radius, radius), '#454063') +
  shape(oval(x, -radius, radius * 0.5), '#dfe3f0') +
  patch(oval(x, -radius, radius * 0.18), '#8f93b0');

const car = (paint = RED): Vehicle => ({
  back: shape(box(-166, -186, 40, 80, 16), darken(paint, 0.45)),
  front:
    patch('M84-126L100-206 142-126Z', GLASS, 0.7) +
    line('M100-206L142-126', '#e6e9f5', 8) +
    shape(
      'M-200-60Q-208-134-150-134H-120Q-110-118-80-118H70L100-132Q206-128 210-60Q210-34 186-34H-180Q-200-34-200-60Z',
      paint,
    ) +
    line('M-70-112V-52H60V-112M24-96h20', darken(paint, 0.22), 4) +
    shape(oval(194, -88, 13, 16), '#fff0a8') +
    wheel(-120, 42) +
    wheel(126, 42),
  seats: [
    [44, -186],
    [-40, -182],
    [-116, -190],
  ],
  passengerScale: 0.8,
  width: 430,
  height: 270,
  zone: 'ground',
});

const bus = (paint = GOLD): Vehicle => ({
  back:
    shape(box(-250, -280, 500, 246, 44), paint) +
    repeat(4, (index) => shape(box(index * 116 - 224, -252, 102, 112, 18), GLASS)),
  front:
    patch(box(-246, -142, 492, 40), paint) +
    line('M-244-112H244', RED, 14) +
    shape(oval(238, -74, 11, 15), '#fff6d0') +
    wheel(-146, 44) +
    wheel(150, 44),
  seats: [
    [175, -182],
    [59, -182],
    [-57, -182],
    [-173, -182],
  ],
  passengerScale: 0.66,
  isClosed: true,
  width: 510,
  height: 290,
  zone: 'ground',
});

const train = (paint = '#3f9c7c'): Vehicle => ({
  back: shape(oval(200, -290, 30) + oval(160, -326, 38) + oval(104, -346, 28), WHITE),
  front:
    line('M-100-60H0', '#454063', 10) +
    shape(box(-290, -130, 220, 94, 14), GOLD) +
    patch(star(-180, -88, 26), WHITE) +
    shape('M186-160L176-244H238L228-160Z', '#454063') +
    shape(box(80, -172, 184, 120, 50), paint) +
    line('M140-168V-56M200-168V-56', GOLD, 7) +
    shape(box(-46, -136, 140, 100, 12), RED) +
    shape('M240-66L296-14H226Z', RED) +
    wheel(-240, 30) +
    wheel(-120, 30) +
    wheel(26, 46) +
    wheel(130, 30) +
    wheel(200, 30),
  seats: [
    [24, -204],
    [-130, -198],
    [-226, -198],
  ],
  passengerScale: 0.8,
  width: 590,
  height: 370,
  zone: 'ground',
});

const boat = (paint = '#c9784a'): Vehicle => ({
  back:
    line('M-70-70V-440', '#7a4e32', 11) +
    shape('M-56-420Q70-350 96-232H-56Z', SAIL) +
    patch('M-56-350H26Q44-330 58-310H-56ZM-56-272H80Q86-260 90-250H-56Z', RED) +
    shape('M-84-392Q-170-300-206-170H-84Z', SAIL) +
    shape('M-66-466L-6-448-66-430Z', GOLD),
  front:
    shape('M-226-104Q0-68 244-118Q214 24 110 24H-130Q-208 24-226-104Z', paint) +
    line('M-222-100Q0-64 240-114', lighten(paint, 0.55), 13) +
    line('M-204-48Q0-18 214-56', darken(paint, 0.2), 3) +
    line(oval(120, -44, 19), WHITE, 11),
  seats: [
    [132, -172],
    [26, -166],
    [-140, -170],
    [-62, -160],
  ],
  passengerScale: 0.86,
  width: 480,
  height: 470,
  zone: 'water',
});

const plane = (paint = RED): Vehicle => ({
  back: shape('M-170-110L-228-214Q-180-226-120-120Z', GOLD),
  front:
    shape('M-226-128Q-60-132 150-134Q224-124 224-82T150-28Q-80-16-226-128Z', paint) +
    shape('M-20-78H90Q60 4-40 14Q-70 8-20-78Z', GOLD) +
    patch(star(150, -82, 22), WHITE) +
    patch(oval(238, -82, 12, 84), WHITE, 0.7) +
    shape(oval(230, -82, 15), GOLD) +
    line('M-250-90h-60M-220-52h-70', WHITE, 6, 0.8),
  seats: [
    [84, -196],
    [-6, -194],
    [-90, -190],
  ],
  passengerScale: 0.76,
  width: 510,
  height: 280,
  zone: 'air',
  climb: 10,
});

const rocket = (paint = RED): Vehicle => ({
  back:
    glow(-250, -130, 190, '#ffb85c', 0.7) +
    shape(leaf(-170, -130, 190, -90, 42), glowing('#ff9a3d')) +
    patch(leaf(-170, -130, 124, -90, 38), glowing('#ffe680')) +
    shape('M-60-206Q-140-290-226-268L-166-170ZM-166-90L-226 8Q-140 30-60-54Z', paint) +
    shape(box(-196, -178, 40, 96, 10), '#8f93b0') +
    shape('M-170-188Q90-290 280-130Q90 30-170-72Z', '#f6f4ff') +
    patch('M-170-92Q90-10 280-130Q90 30-170-72Z', '#d5d2f0') +
    shape('M186-190Q238-166 280-130Q238-94 186-70Q204-130 186-190Z', paint) +
    repeat(3, (index) => shape(oval(index * 112 - 98, -132, 50), '#9fdcf5')),
  front: line(
    repeat(3, (index) => oval(index * 112 - 98, -132, 50)),
    '#5b8fd9',
    9,
  ),
  seats: [
    [126, -126],
    [14, -126],
    [-98, -126],
  ],
  passengerScale: 0.6,
  isClosed: true,
  width: 600,
  height: 350,
  zone: 'air',
  climb: 20,
});

/** By the name of the thing ridden. */
export const VEHICLES = new Map<string, (paint?: string) => Vehicle>([
  ...['car', 'taxi', 'police car', 'racing car', 'jeep', 'rickshaw'].map(
    (name) => [name, car] as const,
  ),
  ...['bus', 'van', 'tram', 'truck', 'ambulance', 'fire engine'].map(
    (name) => [name, bus] as const,
  ),
  ...['boat', 'canoe', 'speedboat', 'ferry'].map((name) => [name, boat] as const),
  ['train', train],
  ['plane', plane],
  ['rocket', rocket],
]);
