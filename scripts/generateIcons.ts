import path from 'node:path';
import { chromium } from '@playwright/test';

import { palettes } from '../src/theme/palettes';
import { findChromium } from './findChromium';

const SIZE_PX = 1024;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');

const { background: NAVY, accent: LIME, text: WHITE } = palettes.light_summary;

/** The range bar bent into an S, centred on the origin and drawn from the bottom left to the top right. */
const BAR_PATH = 'M-196 224H88a112 112 0 0 0 0-224H-88a112 112 0 0 1 0-224H196';
const BAR_WIDTH = 116;
/** The predicted range, in percent of the bar's length. */
const RANGE = { start: 14, length: 86 };
const MARKER = { x: 96, y: -224, width: 38, height: 196, gap: 18 };

interface Icon {
  fileName: string;
  scale: number;
  rangeColor: string;
  background?: string;
}

// Android masks the adaptive icon to the central 61% of the image, and the splash icon to 67%.
const ICONS: Icon[] = [
  { fileName: 'icon.png', scale: 1.12, rangeColor: LIME, background: NAVY },
  { fileName: 'adaptive-icon.png', scale: 0.68, rangeColor: LIME },
  { fileName: 'monochrome-icon.png', scale: 0.68, rangeColor: WHITE },
  { fileName: 'splash-icon.png', scale: 0.9, rangeColor: LIME },
];

function drawMarker(padding: number, color: string): string {
  const width = MARKER.width + 2 * padding;
  const height = MARKER.height + 2 * padding;
  return `<rect x="${MARKER.x - width / 2}" y="${MARKER.y - height / 2}" width="${width}" height="${height}" rx="${width / 2}" fill="${color}"/>`;
}

function drawIcon({ scale, rangeColor }: Icon): string {
  const canvas = `x="${-SIZE_PX / 2}" y="${-SIZE_PX / 2}" width="${SIZE_PX}" height="${SIZE_PX}"`;
  return `
    <svg viewBox="${-SIZE_PX / 2} ${-SIZE_PX / 2} ${SIZE_PX} ${SIZE_PX}" style="display: block">
      <mask id="markerGap" maskUnits="userSpaceOnUse" ${canvas}>
        <rect ${canvas} fill="white"/>${drawMarker(MARKER.gap, 'black')}
      </mask>
      <g transform="scale(${scale}) skewX(-10)">
        <g mask="url(#markerGap)" fill="none" stroke="${rangeColor}" stroke-width="${BAR_WIDTH}" stroke-linecap="round">
          <path d="${BAR_PATH}" opacity="0.42"/>
          <path d="${BAR_PATH}" pathLength="100" stroke-dasharray="${RANGE.length} 100" stroke-dashoffset="${-RANGE.start}"/>
        </g>
        ${drawMarker(0, WHITE)}
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const icon of ICONS) {
      await page.setContent(
        `<body style="margin: 0; background: ${icon.background ?? 'none'}">${drawIcon(icon)}</body>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, icon.fileName), omitBackground: !icon.background });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
