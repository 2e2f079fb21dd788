import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {runScript} from './lib/runScript.mts';

const LOGO_PATH = 'assets/logo.svg';
const BRAND_COLOR = '#0C5A3C';
const IOS_ICON_DIRECTORY =
  'ios/StockAdvisor/Images.xcassets/AppIcon.appiconset';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const CANVAS_SIZE = 1024;

/** The logo's share of an icon's width. An adaptive icon shows only its central 66 of 108 dp. */
const LOGO_WIDTH_RATIOS = {square: 0.84, round: 0.78, adaptive: 0.54};

/** Pixels darker than this (glasses, eyes, mouth) are holes in the monochrome icon. */
const MONOCHROME_LUMINANCE_THRESHOLD = 80;

type IosIconSet = {images: {filename: string; size: string; scale: string}[]};

/** Returns a PNG of the logo centered on `backgroundElement`, an SVG element in a 100 × 100 view box. */
async function renderIcon(
  logoWidthRatio: number,
  backgroundElement = '',
): Promise<Buffer> {
  const logo = await sharp(LOGO_PATH)
    .resize(Math.round(CANVAS_SIZE * logoWidthRatio))
    .toBuffer();
  const canvas = `<svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" viewBox="0 0 100 100">${backgroundElement}</svg>`;
  return sharp(Buffer.from(canvas))
    .composite([{input: logo}])
    .png()
    .toBuffer();
}

async function renderMonochromeIcon(): Promise<Buffer> {
  const icon = await renderIcon(
    LOGO_WIDTH_RATIOS.adaptive,
    '<rect width="100" height="100"/>',
  );
  const mask = await sharp(icon)
    .removeAlpha()
    .threshold(MONOCHROME_LUMINANCE_THRESHOLD)
    .toColourspace('b-w')
    .toBuffer();
  return sharp({
    create: {
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      channels: 3,
      background: 'black',
    },
  })
    .joinChannel(mask)
    .png()
    .toBuffer();
}

async function writeIosIcons(): Promise<void> {
  const icon = await renderIcon(
    LOGO_WIDTH_RATIOS.square,
    `<rect width="100" height="100" fill="${BRAND_COLOR}"/>`,
  );
  const iconSet: IosIconSet = JSON.parse(
    await readFile(`${IOS_ICON_DIRECTORY}/Contents.json`, 'utf8'),
  );

  for (const {filename, size, scale} of iconSet.images) {
    await sharp(icon)
      .resize(parseFloat(size) * parseFloat(scale))
      // The App Store rejects an icon that has an alpha channel.
      .removeAlpha()
      .toFile(`${IOS_ICON_DIRECTORY}/${filename}`);
  }
}

async function writeAndroidIcon(
  name: string,
  sizeDp: number,
  icon: Buffer,
): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await sharp(icon)
      .resize(sizeDp * scale)
      .toFile(`${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`);
  }
}

await runScript(async () => {
  const circle = `<circle cx="50" cy="50" r="48" fill="${BRAND_COLOR}"/>`;

  await writeIosIcons();
  await writeAndroidIcon(
    'ic_launcher',
    48,
    await renderIcon(LOGO_WIDTH_RATIOS.round, circle),
  );
  await writeAndroidIcon(
    'ic_launcher_foreground',
    108,
    await renderIcon(LOGO_WIDTH_RATIOS.adaptive),
  );
  await writeAndroidIcon(
    'ic_launcher_monochrome',
    108,
    await renderMonochromeIcon(),
  );
});
