import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

interface Icon {
  fileName: string;
  sizePixels: number;
  /** Of the mark. Android crops an adaptive icon to its central 61%. */
  scale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, scale: 1, hasBackground: true },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, scale: 0.68 },
  { fileName: 'monochrome-icon.png', sizePixels: 1024, scale: 0.68, isMonochrome: true },
  { fileName: 'notification-icon.png', sizePixels: 96, scale: 1.4, isMonochrome: true },
];

const BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2c66f2"/><stop offset="1" stop-color="#1740b8"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>`;

/** A "T" whose stem is a road that runs to the horizon. */
function drawMark(isMonochrome: boolean): string {
  return `
    <mask id="centerLine">
      <rect width="1024" height="1024" fill="#fff"/>
      <path d="M504 420h16l3 56h-22zM499 522h26l4 94h-34zM492 674h40l6 156h-52z"/>
    </mask>
    <rect x="208" y="208" width="608" height="140" rx="40" fill="${isMonochrome ? '#fff' : '#ffc83d'}"/>
    <path d="M468 396h88l124 404H344z" fill="#fff" stroke="#fff" stroke-width="32" stroke-linejoin="round"
      mask="url(#centerLine)"/>`;
}

for (const { fileName, sizePixels, scale, hasBackground = false, isMonochrome = false } of ICONS) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${sizePixels}" height="${sizePixels}">
      ${hasBackground ? BACKGROUND : ''}
      <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${drawMark(isMonochrome)}</g>
    </svg>`;
  writeFileSync(new URL(fileName, import.meta.url), new Resvg(svg).render().asPng());
}
