import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const IOS_CATALOG = path.resolve(
  __dirname,
  '../../ios/JumpWake/Images.xcassets',
);
const ANDROID_RESOURCES = path.resolve(
  __dirname,
  '../../android/app/src/main/res',
);

describe('iOS icons', () => {
  it('has a 1024 px app icon without the alpha channel that the App Store rejects', async () => {
    const metadata = await sharp(
      path.join(IOS_CATALOG, 'AppIcon.appiconset/AppIcon.png'),
    ).metadata();

    expect(metadata).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it.each(['AppIcon.appiconset', 'LaunchSun.imageset'])(
    'has every file that %s lists',
    imageSet => {
      const directory = path.join(IOS_CATALOG, imageSet);
      const { images }: { images: { filename: string }[] } = JSON.parse(
        readFileSync(path.join(directory, 'Contents.json'), 'utf8'),
      );

      const missingImages = images.filter(
        ({ filename }) => !existsSync(path.join(directory, filename)),
      );

      expect(missingImages).toEqual([]);
    },
  );
});

describe.each(['background', 'foreground', 'monochrome'])(
  'the Android %s layer',
  layer => {
    it.each([
      ['mdpi', 108],
      ['hdpi', 162],
      ['xhdpi', 216],
      ['xxhdpi', 324],
      ['xxxhdpi', 432],
    ])('is 108 dp square at %s', async (density, sizePx) => {
      const filePath = path.join(
        ANDROID_RESOURCES,
        `mipmap-${density}/ic_launcher_${layer}.png`,
      );

      expect(await sharp(filePath).metadata()).toMatchObject({
        width: sizePx,
        height: sizePx,
      });
    });
  },
);
