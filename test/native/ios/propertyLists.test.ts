import { existsSync, readdirSync } from 'node:fs';

import appJson from '../../../app.json';
import { resolvePath } from '../repository';
import { readPlist } from './xcodeProject';

describe('Info.plist', () => {
  const info = readPlist('Info.plist');

  it.each([
    'NSAlarmKitUsageDescription',
    'NSCameraUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s in a sentence', key => {
    expect(info[key]).toMatch(/^Jump Wake .+\.$/);
  });

  it.each([
    ['CFBundleDisplayName', appJson.displayName],
    ['CFBundleURLTypes.0.CFBundleURLSchemes', ['com.jumpwake.alarm']],
    ['UIBackgroundModes', ['audio']],
    ['UISupportedInterfaceOrientations', ['UIInterfaceOrientationPortrait']],
    ['NSAppTransportSecurity.NSAllowsArbitraryLoads', false],
  ])('sets %s to %j', (keyPath, expectedValue) => {
    expect(info).toHaveProperty(keyPath, expectedValue);
  });

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  it('registers the text fonts and the icon font', () => {
    const expectedFileNames = [
      'assets/fonts',
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ]
      .flatMap(directory => readdirSync(resolvePath(directory)))
      .filter(fileName => fileName.endsWith('.ttf'));

    expect(info.UIAppFonts).toEqual(expectedFileNames.sort());
  });

  it('names launch screen assets that exist', () => {
    const launchScreen = info.UILaunchScreen as Record<string, string>;

    const missingPaths = [
      `Colors.xcassets/${launchScreen.UIColorName}.colorset`,
      `Images.xcassets/${launchScreen.UIImageName}.imageset`,
    ].filter(assetPath => !existsSync(resolvePath('ios/JumpWake', assetPath)));

    expect(missingPaths).toEqual([]);
  });
});

describe('entitlements', () => {
  it('request only time-sensitive notifications, which need no approval', () => {
    expect(readPlist('JumpWake.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  it('declares no tracking', () => {
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for the %s APIs',
    category => {
      expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([
          expect.any(String),
        ]),
      });
    },
  );

  it.each(['EmailAddress', 'Name', 'UserID'])(
    "declares the profile's %s",
    dataType => {
      expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
        expect.objectContaining({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        }),
      );
    },
  );
});
