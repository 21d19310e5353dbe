// The rooms of a home.
import { GOLD, WHITE } from '../../draw/color';
import { box, oval, repeat } from '../../draw/geometry';
import { line, patch, place, shape } from '../../draw/svg';
import { bright } from '../parts/buildings';
import {
  books,
  cabinet,
  cupboards,
  housePlant,
  jars,
  rug,
  shelf,
  sofa,
  tableLamp,
} from '../parts/furniture';
import { PAINTWORK, clock, curtainedWindow, painting, pendantLamp, room } from '../parts/room';
import type { Setting } from '../setting';

/** A wall colour, and two that suit it. */
const SCHEMES = [
  ['#ffd9b8', '#3fa7a0', '#e8705c'],
  ['#bfe5dc', '#f08a7a', '#6f8fdc'],
  ['#d9cff7', '#f5b04d', '#5cb8a8'],
  ['#c2e0f7', '#f27f9b', '#8f7bd8'],
  ['#ffe7a8', '#5c9fdc', '#e8788a'],
] as const;

const STOVE =
  shape(box(-70, -164, 140, 164, 8), '#f3f1f7') +
  shape(box(-52, -112, 104, 84, 10), '#575275') +
  patch(box(-42, -100, 84, 60, 6), '#ffb85c', 0.75) +
  patch(
    repeat(4, (knob) => oval(knob * 30 - 45, -138, 7)),
    '#575275',
  ) +
  shape(box(-44, -218, 88, 54, 12) + box(-56, -212, 112, 9, 4) + oval(0, -222, 9), '#e8535e') +
  line('M-16-244q-12-16 0-30t0-30M18-244q-12-16 0-30', WHITE, 6, 0.75);

const FRIDGE =
  shape(box(-76, -340, 152, 340, 22), '#eaf6f8') +
  line('M-74-220H74', '#b5cdd8', 4) +
  line('M-52-290v44M-52-194v64', '#8fa6b8', 8) +
  place(
    shape(box(-24, -28, 48, 56), '#fff0b3') +
      patch(oval(0, 4, 12), '#ff9d6b') +
      patch(oval(0, -26, 6), '#e8535e'),
    { x: 20, y: -150, rotate: 7 },
  );

export const HOUSE = {
  bedroom: (conditions) => {
    const { random } = conditions;
    const [wall, accent, second] = random.pick(SCHEMES);
    return {
      back:
        room(wall, 'stars') +
        curtainedWindow(conditions, 560, 240, accent) +
        shelf(random, 220, 230, 200, books) +
        painting(860, 190, second) +
        cupboards(800, 590, 2, second) +
        tableLamp(930, 424, 40) +
        rug(540, 690, accent) +
        repeat(3, (block) =>
          shape(
            box(806 + (block % 2) * 34 + (block >> 1) * 17, 394 - (block >> 1) * 31, 30, 30, 4),
            bright(block),
          ),
        ),
      front: '',
    };
  },
  home: (conditions) => {
    const { random } = conditions;
    const [wall, accent, second] = random.pick(SCHEMES);
    return {
      back:
        room(wall, 'stripes') +
        curtainedWindow(conditions, 590, 240, second) +
        painting(190, 220, accent) +
        painting(330, 270, second) +
        cabinet(random, 900, 580, 4, books) +
        sofa(270, 596, accent) +
        tableLamp(48, 596, 260) +
        rug(520, 692, second),
      front: housePlant(1000, 800, 1.2),
    };
  },
  kitchen: (conditions) => {
    const { random } = conditions;
    const [wall, accent, second] = random.pick(SCHEMES);
    return {
      back:
        room(wall, 'tiles', '#d9a58a', true) +
        curtainedWindow(conditions, 560, 230, second) +
        shelf(random, 170, 170, 250, jars) +
        clock(900, 130, accent) +
        cupboards(-20, 584, 2, accent) +
        cupboards(328, 584, 5, accent) +
        place(STOVE, { x: 250, y: 584 }) +
        jars(random, 700, 418, 100) +
        place(FRIDGE, { x: 910, y: 588 }) +
        pendantLamp(360, 60, GOLD),
      front: '',
    };
  },
  bathroom: (conditions) => ({
    back:
      room('#a9e0ea', 'tiles', '#8fb8e0', true) +
      curtainedWindow(conditions, 300, 220, '#ffd166') +
      shape(oval(850, 240, 78, 96), GOLD) +
      patch(oval(850, 240, 67, 85), '#e6f8ff') +
      line('M816 226l44-44M826 256l58-58', WHITE, 7) +
      line('M850 420v-36q0-14 20-12', '#8f9ab8', 9) +
      shape(`${box(828, 450, 44, 130, 10)}M764 414H936Q930 476 850 476T764 414Z`, PAINTWORK) +
      line('M560 320H690', '#8f9ab8', 7) +
      shape(box(582, 312, 86, 130, 8), '#ff8fab') +
      line('M586 414h78', WHITE, 7) +
      shelf(conditions.random, 620, 200, 160, jars) +
      rug(560, 700, '#fbbccd'),
    front: '',
  }),
} satisfies Record<string, Setting>;
