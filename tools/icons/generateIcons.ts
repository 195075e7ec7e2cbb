import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import {
  ADAPTIVE_ICON_XML,
  NOTIFICATION_ICON_XML,
  SPLASH_SUN_XML,
} from './androidResources';
import {
  ADAPTIVE_LAYER_SIZE,
  ADAPTIVE_LAYER_SVGS,
  APP_ICON_SVG,
  LAUNCH_SUN_SVG,
} from './artwork';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const IOS_CATALOG = 'ios/JumpWake/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const README_ICON_SIZE_PX = 256;
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_SUN_SIZE_PT = 192;
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function renderPng(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg))
    .resize(sizePx, sizePx)
    .png({ compressionLevel: 9 });
}

async function writeOutput(
  relativePath: string,
  content: string | Sharp,
): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
  console.log(relativePath);
}

function writeCatalogContents(
  directory: string,
  images: object[],
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  return writeOutput(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeIosAppIcon(): Promise<void> {
  const directory = `${IOS_CATALOG}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  const size = `${IOS_ICON_SIZE_PX}x${IOS_ICON_SIZE_PX}`;
  // App Store Connect rejects an icon that has an alpha channel.
  await writeOutput(
    `${directory}/${filename}`,
    renderPng(APP_ICON_SVG, IOS_ICON_SIZE_PX).removeAlpha(),
  );
  await writeCatalogContents(directory, [
    { filename, idiom: 'universal', platform: 'ios', size },
  ]);
}

async function writeIosLaunchImage(): Promise<void> {
  const directory = `${IOS_CATALOG}/LaunchSun.imageset`;
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `LaunchSun@${scale}x.png`;
    await writeOutput(
      `${directory}/${filename}`,
      renderPng(LAUNCH_SUN_SVG, LAUNCH_SUN_SIZE_PT * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeCatalogContents(directory, images);
}

async function writeAndroidResources(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [layer, svg] of Object.entries(ADAPTIVE_LAYER_SVGS)) {
      await writeOutput(
        `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`,
        renderPng(svg, ADAPTIVE_LAYER_SIZE * scale),
      );
    }
  }

  const xmlByPath = {
    'mipmap-anydpi/ic_launcher.xml': ADAPTIVE_ICON_XML,
    'mipmap-anydpi/ic_launcher_round.xml': ADAPTIVE_ICON_XML,
    'drawable/ic_notification.xml': NOTIFICATION_ICON_XML,
    'drawable/splash_sun.xml': SPLASH_SUN_XML,
  };
  for (const [resourcePath, xml] of Object.entries(xmlByPath)) {
    await writeOutput(`${ANDROID_RESOURCES}/${resourcePath}`, xml);
  }
}

async function generateIcons(): Promise<void> {
  await writeOutput(
    'assets/icon.png',
    renderPng(APP_ICON_SVG, README_ICON_SIZE_PX),
  );
  await writeIosAppIcon();
  await writeIosLaunchImage();
  await writeAndroidResources();
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
