// Draws the app's icon in each form that the stores, the splash screen and browsers ask for.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { OWL } from '@storytelling/art/mascot/owl';
import sharp from 'sharp';

const star = (x: number, y: number, size: number): string =>
  `<path transform="translate(${x} ${y}) scale(${size})" d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1" fill="#FFE272"/>`;

const NIGHT = `<linearGradient id="night" x2="0" y2="1"><stop stop-color="#1D1652"/><stop offset="1" stop-color="#4A32A6"/></linearGradient>
<rect width="1024" height="1024" fill="url(#night)"/>`;

const OWL_WITH_BOOK = `<circle cx="512" cy="470" r="370" fill="#FFC933"/>
${star(130, 150, 52)}${star(900, 190, 38)}${star(820, 84, 22)}
<g transform="translate(212 170) scale(6)">${OWL}</g>
<path d="M118 842L150 720H874L906 842Q912 868 886 868L580 884Q512 926 444 884L138 868Q112 868 118 842Z" fill="#D8436B"/>
<path d="M146 834L178 700H846L878 834Q680 812 512 880Q344 812 146 834Z" fill="#EBD7AE"/>
<path d="M156 808L200 650Q372 606 512 690Q652 606 824 650L868 808Q672 772 512 860Q352 772 156 808Z" fill="#FFFDF7"/>
<path d="M512 690Q478 670 440 658L432 824Q474 840 512 860Z" fill="#F5EAD0"/>
<path d="M244 696Q320 684 394 702M230 750Q314 738 390 758M780 696Q690 680 590 716M794 750Q694 734 592 774" fill="none" stroke="#CFC6E4" stroke-width="16" stroke-linecap="round"/>`;

/** `scale` shrinks the drawing into the part that a launcher's mask always keeps. */
const forms = [
  { file: 'generated/icon.png', pixels: 1024, scale: 0.94, onNight: true },
  { file: 'generated/adaptive-icon.png', pixels: 1024, scale: 0.58, onNight: false },
  { file: 'generated/splash.png', pixels: 800, scale: 1, onNight: false },
  { file: 'public/generated/icon-192.png', pixels: 192, scale: 0.94, onNight: true },
  { file: 'public/generated/icon-512.png', pixels: 512, scale: 0.76, onNight: true },
];

export async function buildStoreArt(appDir: string): Promise<void> {
  await Promise.all(
    forms.map(async ({ file, pixels, scale, onNight }) => {
      const drawing = `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${OWL_WITH_BOOK}</g>`;
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${pixels}" height="${pixels}">${onNight ? NIGHT : ''}${drawing}</svg>`;
      const picture = sharp(Buffer.from(svg));
      const target = path.join(appDir, file);
      await mkdir(path.dirname(target), { recursive: true });
      // The App Store refuses an icon that has an alpha channel.
      await (onNight ? picture.removeAlpha() : picture).toFile(target);
    }),
  );
}
