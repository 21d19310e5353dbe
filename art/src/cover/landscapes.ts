// One small landscape for each genre, 200 square, with its lower left kept free for an emblem.
import { GOLD, WHITE, mix } from '../draw/color';
import { arch, box, leaf, oval, path, peak, repeat, sparkle } from '../draw/geometry';
import { line, paired, patch, place, shape } from '../draw/svg';

const RED = '#e8535e';

/** Rings of colour spreading from the horizon. */
const sky = (high: string, low: string): string =>
  shape(box(0, 0, 200, 200), high) +
  repeat(4, (band) =>
    shape(
      path`M0 ${52 + band * 26}Q100 ${-6 + band * 30} 200 ${52 + band * 26}V200H0Z`,
      mix(high, low, (band + 1) / 4),
    ),
  );

const ground = (far: string, near: string): [string, string] => [
  shape('M0 146Q50 128 104 140T200 134V200H0Z', far),
  shape('M0 166Q60 152 120 166T200 164V200H0Z', near),
];

const cloud = (x: number, y: number): string =>
  patch(box(x - 20, y, 42, 11, 6) + oval(x - 5, y, 9) + oval(x + 8, y + 2, 7), WHITE, 0.9);

const STARS = patch(
  sparkle(36, 66, 5) +
    sparkle(84, 26, 4) +
    sparkle(172, 74, 4) +
    sparkle(18, 108, 3) +
    sparkle(100, 72, 3) +
    sparkle(130, 20, 3),
  '#fff3bd',
);

const tower = (x: number, top: number): string =>
  shape(box(x - 10, top, 20, 146 - top), '#fff6ee') +
  shape(peak(x, top, 28, 28), '#8463dc') +
  shape(path`M${x} ${top - 26}v-11l12 4-11 4Z`, RED) +
  patch(arch(x, top + 20, 7, 12), '#8463dc');

function between([far, near]: [string, string], subject: string): string {
  return far + subject + near;
}

export const LANDSCAPES = {
  fairy_tale: () =>
    sky('#f7a8cf', '#ffeccb') +
    cloud(44, 70) +
    STARS +
    between(
      ground('#a4dc9a', '#74c47e'),
      shape(box(100, 108, 60, 40), '#f1dfe6') +
        tower(130, 70) +
        tower(100, 96) +
        tower(160, 96) +
        patch(arch(130, 147, 16, 24), '#b0566f'),
    ),
  adventure: () =>
    sky('#ffb57e', '#fff0b3') +
    shape(oval(58, 74, 19), '#fffdf2') +
    shape(peak(48, 150, 130, 62), '#b39cf0') +
    shape(peak(132, 150, 160, 100), '#8a70e0') +
    patch('M132 50L154 78 141 74 133 85 124 73 110 78Z', WHITE) +
    line('M132 50V30', '#5b4636', 2) +
    shape('M133 29l18 6-18 7Z', RED) +
    ground('#8fd27a', '#62b765').join('') +
    patch('M138 144Q112 156 140 168T120 200H164Q186 174 152 163T146 144Z', '#fbe3a6'),
  mystery: () =>
    sky('#262064', '#5a62b8') +
    STARS +
    shape(oval(66, 62, 19), '#fff3c4') +
    between(
      ground('#37508f', '#2f7183'),
      shape(
        box(106, 96, 64, 54) + peak(138, 97, 80, 34) + box(146, 62, 20, 40) + peak(156, 63, 30, 26),
        '#211a4d',
      ) + patch(arch(122, 122, 11, 17) + arch(156, 84, 8, 13) + arch(148, 148, 15, 28), GOLD),
    ) +
    patch(
      repeat(4, (step) => oval(150 - step * 13, 168 + step * 7 + (step % 2) * 5, 5, 2.4)),
      '#ffe9a0',
      0.8,
    ),
  space: () =>
    sky('#1f1859', '#8248ad') +
    STARS +
    shape(oval(56, 66, 15), '#ffc06b') +
    line('M41 64Q14 82 58 73T70 58', '#9fe0f5', 3) +
    ground('#c76f9b', '#f09a80').join('') +
    patch(oval(150, 184, 17, 5) + oval(112, 176, 8, 2.5), '#cf6f72') +
    place(
      shape(leaf(0, 26, 40, 180), GOLD) +
        paired(shape('M10 4Q28 16 25 38L8 26Z', RED)) +
        shape('M0-48Q26-20 13 28H-13Q-26-20 0-48Z', '#f6f4ff') +
        patch('M0-48Q10-37 14-25H-14Q-10-37 0-48Z', RED) +
        shape(oval(0, -6, 8), '#47a4dc'),
      { x: 138, y: 88, rotate: 24 },
    ),
  animals: () =>
    sky('#8fd8ee', '#f3f8cf') +
    cloud(48, 66) +
    between(
      ground('#c5dd7a', '#8fc763'),
      shape('M134 76H152L166 176H128Z', '#f7c14f') +
        line('M131 52l-3-15M147 52l3-15', '#a8632f', 4.5) +
        shape(
          leaf(124, 60, 20, -70, 44) + leaf(154, 60, 20, 70, 44) + oval(139, 66, 19, 18),
          '#f7c14f',
        ) +
        shape(oval(137, 80, 18, 12), '#ffe9bd') +
        patch(
          oval(146, 106, 6) + oval(138, 124, 5) + oval(152, 136, 6) + oval(139, 150, 7),
          '#c97b36',
        ) +
        patch(oval(130, 64, 2.6, 3.2) + oval(146, 64, 2.6, 3.2), '#35263f') +
        line('M130 81q7 6 14 0', '#35263f', 2),
    ) +
    shape(
      repeat(5, (blade) => leaf(176, 204, 48, blade * 24 - 62, 22)),
      '#3f9a5f',
    ),
  funny: () =>
    sky('#6fd6cd', '#fff5b8') +
    line('M40 78q6 16 0 30M64 62q-6 18-2 34', WHITE, 1.4) +
    shape(oval(40, 68, 11, 13), '#a585e0') +
    shape(oval(65, 50, 11, 13), '#ff8fab') +
    between(
      ground('#ffd978', '#ffbd59'),
      shape(box(92, 110, 84, 44), '#fffaf0') +
        patch(
          repeat(4, (stripe) => box(92 + stripe * 24, 110, 12, 44)),
          RED,
        ) +
        shape('M84 112Q120 92 134 62Q148 92 184 112Z', RED) +
        patch('M112 112Q128 92 134 62Q140 92 156 112Z', '#fffaf0') +
        shape(
          repeat(7, (scallop) => oval(92 + scallop * 14, 112, 7, 5)),
          GOLD,
        ) +
        patch(peak(134, 154, 28, 34), '#63306b') +
        shape('M133 64V46l16 5-14 6Z', '#6141cc'),
    ),
} satisfies Record<string, () => string>;
