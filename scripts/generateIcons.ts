// Renders assets/logo.svg, the app icons and the launch screen from the logo's paths and the theme's colours.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { darkColors, lightColors } from '../src/theme/colors';
import {
  LOGO_BUBBLE_PATH,
  LOGO_PULSE_PATH,
  LOGO_PULSE_STROKE_WIDTH,
  LOGO_TILE_RADIUS,
  LOGO_VIEW_BOX_SIZE as TILE_SIZE,
} from '../src/ui/logoPaths';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Wardline/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_DP = 84;
const ANDROID_SPLASH_CANVAS_DP = 288;
const ADAPTIVE_CANVAS_DP = 108;
const ADAPTIVE_VISIBLE_DP = 72;
const IOS_ICON_PIXELS = 1024;

/** `canvasRatio` is the canvas size divided by the tile size. A null `tileRadius` omits the tile. */
function createLogoSvg(tileRadius: number | null, canvasRatio = 1): string {
  const canvasSize = TILE_SIZE * canvasRatio;
  const origin = (TILE_SIZE - canvasSize) / 2;
  const tileSize = `width="${TILE_SIZE}" height="${TILE_SIZE}"`;
  const tile =
    tileRadius === null
      ? ''
      : `<rect ${tileSize} rx="${tileRadius}" fill="${lightColors.accent}"/>`;
  // The pulse is cut out, because Android's themed icon uses only the alpha channel.
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}">
  <title>Wardline</title>
  <mask id="pulse">
    <rect ${tileSize} fill="white"/>
    <path d="${LOGO_PULSE_PATH}" fill="none" stroke="black" stroke-width="${LOGO_PULSE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  ${tile}
  <path d="${LOGO_BUBBLE_PATH}" fill="${lightColors.textOnAccent}" mask="url(#pulse)"/>
</svg>
`;
}

function writeOutput(relativePath: string, content: string | Uint8Array) {
  const outputPath = path.join(__dirname, '..', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

function renderPng(svg: string, pixelSize: number) {
  return sharp(Buffer.from(svg)).resize(pixelSize).png({ compressionLevel: 9 });
}

function writeAndroidColors(directory: string, colors: Record<string, string>) {
  const lines = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  writeOutput(
    `${ANDROID_RESOURCES}/${directory}/colors.xml`,
    `<resources>\n${lines.join('')}</resources>\n`,
  );
}

async function writeAndroidAssets() {
  const foregroundSvg = createLogoSvg(
    null,
    ADAPTIVE_CANVAS_DP / ADAPTIVE_VISIBLE_DP,
  );
  const splashSvg = createLogoSvg(
    LOGO_TILE_RADIUS,
    ANDROID_SPLASH_CANVAS_DP / LAUNCH_LOGO_DP,
  );
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [name, svg, sizeDp] of [
      [
        `mipmap-${density}/ic_launcher_foreground`,
        foregroundSvg,
        ADAPTIVE_CANVAS_DP,
      ],
      [`drawable-${density}/launch_logo`, splashSvg, ANDROID_SPLASH_CANVAS_DP],
    ] as const) {
      writeOutput(
        `${ANDROID_RESOURCES}/${name}.png`,
        await renderPng(svg, sizeDp * scale).toBuffer(),
      );
    }
  }
  writeAndroidColors('values', {
    accent: lightColors.accent,
    page_background: lightColors.backgroundPrimary,
  });
  writeAndroidColors('values-night', {
    page_background: darkColors.backgroundPrimary,
  });
}

function writeCatalogEntry(name: string, content: object) {
  const entry = { ...content, info: { author: 'xcode', version: 1 } };
  writeOutput(
    `${IOS_CATALOG}/${name}/Contents.json`,
    `${JSON.stringify(entry, null, 2)}\n`,
  );
}

function toCatalogColor(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2)}`,
  );
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

async function writeIosAssets(logoSvg: string) {
  // iOS rounds the corners itself, and the App Store rejects an alpha channel.
  const icon = renderPng(createLogoSvg(0), IOS_ICON_PIXELS).removeAlpha();
  writeOutput(
    `${IOS_CATALOG}/AppIcon.appiconset/icon.png`,
    await icon.toBuffer(),
  );
  writeCatalogEntry('AppIcon.appiconset', {
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: `${IOS_ICON_PIXELS}x${IOS_ICON_PIXELS}`,
      },
    ],
  });

  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    writeOutput(
      `${IOS_CATALOG}/LaunchLogo.imageset/${filename}`,
      await renderPng(logoSvg, LAUNCH_LOGO_DP * scale).toBuffer(),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogEntry('LaunchLogo.imageset', { images });
  writeCatalogEntry('LaunchBackground.colorset', {
    colors: [
      toCatalogColor(lightColors.backgroundPrimary),
      {
        ...toCatalogColor(darkColors.backgroundPrimary),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  });
}

async function generateIcons() {
  const logoSvg = createLogoSvg(LOGO_TILE_RADIUS);
  writeOutput('assets/logo.svg', logoSvg);
  await writeAndroidAssets();
  await writeIosAssets(logoSvg);
}

void generateIcons();
