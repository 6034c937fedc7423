/** Renders the icons and launch images of both native projects from logo.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const LOGO_PATH = path.join(__dirname, 'logo.svg');
const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Forepeak/Images.xcassets';

const PRIMARY_COLOR = '#0B5C8E';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** In points. Android 12 and later draw the launcher icon at this size on their launch screen. */
const LAUNCH_LOGO_SIZE = 160;

interface IconStyle {
  /** The logo's width as a fraction of the image's. */
  logoScale: number;
  background?: { shape: 'circle' | 'square'; color: string };
}

interface Icon extends IconStyle {
  filePath: string;
  sizePixels: number;
}

const ROUND_STYLE: IconStyle = {
  logoScale: 0.76,
  background: { shape: 'circle', color: PRIMARY_COLOR },
};

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_STYLE: IconStyle = { logoScale: (ROUND_STYLE.logoScale * 72) / 108 };

function listAndroidIcons(): Icon[] {
  return Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) => [
    {
      ...ROUND_STYLE,
      filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePixels: 48 * scale,
    },
    {
      ...ADAPTIVE_STYLE,
      filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePixels: 108 * scale,
    },
    {
      ...ROUND_STYLE,
      filePath: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      sizePixels: LAUNCH_LOGO_SIZE * scale,
    },
  ]);
}

function createIosAppIcon(fileName: string, color: string): Icon {
  return {
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/${fileName}`,
    sizePixels: 1024,
    logoScale: 0.82,
    background: { shape: 'square', color },
  };
}

function listIosIcons(): Icon[] {
  return [
    createIosAppIcon('AppIcon.png', PRIMARY_COLOR),
    createIosAppIcon('AppIconDark.png', '#04243A'),
    ...[2, 3].map(scale => ({
      ...ROUND_STYLE,
      filePath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      sizePixels: LAUNCH_LOGO_SIZE * scale,
    })),
  ];
}

function drawBackground({ sizePixels, background }: Icon): Buffer {
  const cornerRadius = background?.shape === 'circle' ? sizePixels / 2 : 0;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background?.color ?? 'none'}"/>
    </svg>`,
  );
}

async function renderIcon(icon: Icon): Promise<void> {
  // An even size keeps the logo centred on whole pixels.
  const logoPixels = 2 * Math.round((icon.sizePixels * icon.logoScale) / 2);
  const logo = await sharp(LOGO_PATH).resize(logoPixels).png().toBuffer();
  const image = sharp(drawBackground(icon)).composite([{ input: logo }]);
  // The App Store rejects an icon that has an alpha channel.
  if (icon.background?.shape === 'square') image.removeAlpha();

  const outputPath = path.join(PROJECT_DIRECTORY, icon.filePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(icon.filePath);
}

void Promise.all([...listAndroidIcons(), ...listIosIcons()].map(renderIcon));
