import { existsSync } from 'node:fs';

import { XCScheme } from '@bacons/xcode';

import packageJson from '../../../package.json';
import { SOUNDS } from '../../../src/models/Sound';
import { listFiles, resolvePath } from '../repository';
import { appTarget, getFilePaths, project } from './xcodeProject';

const resourcePaths = getFilePaths(
  appTarget.getResourcesBuildPhase().props.files,
);

function getConfiguration(
  owner: typeof appTarget | typeof project,
  name: string,
) {
  const { buildConfigurations } = owner.props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === name)!;
}

describe('app target', () => {
  it('compiles each source file exactly once', () => {
    const expectedPaths = [
      'ios/JumpWake',
      'ios/SystemAlarmCore/Sources',
    ].flatMap(directory => listFiles(directory, /\.(swift|mm?)$/));

    const sourcePaths = getFilePaths(
      appTarget.getSourcesBuildPhase().props.files,
    );

    expect(sourcePaths.sort()).toEqual(expectedPaths.sort());
  });

  it.each([
    ...Object.values(SOUNDS).map(sound => `assets/sounds/${sound.fileName}`),
    ...listFiles('assets/fonts', /\.ttf$/),
    ...listFiles('ios/JumpWake', /\.(xcassets|xcprivacy)$/),
  ])('bundles %s', filePath => {
    expect(resourcePaths).toContain(filePath);
  });

  it('references no missing resource', () => {
    const missingPaths = resourcePaths.filter(
      filePath => !existsSync(resolvePath(filePath)),
    );

    expect(missingPaths).toEqual([]);
  });

  it('is the only target that the shared scheme references', () => {
    const { buildAction, testAction } = XCScheme.open(
      resolvePath(
        'ios/JumpWake.xcodeproj/xcshareddata/xcschemes/JumpWake.xcscheme',
      ),
    ).props;

    const targetIds = [
      ...(buildAction?.entries ?? []),
      ...(testAction?.testables ?? []),
    ].map(entry => entry.buildableReference?.blueprintIdentifier);

    expect(targetIds).toEqual([appTarget.uuid]);
  });
});

describe('JavaScript entry', () => {
  it('is the development entry in Debug', () => {
    const [expectedPath] = listFiles('dev', /^phone\/index\.\w+$/);

    expect(
      getConfiguration(appTarget, 'Debug').props.buildSettings,
    ).toMatchObject({
      ENTRY_FILE: expectedPath,
    });
  });

  it('defaults to index.js in Release', () => {
    expect(
      getConfiguration(appTarget, 'Release').props.buildSettings,
    ).not.toHaveProperty('ENTRY_FILE');
  });
});

describe.each(['Debug', 'Release'])('%s configuration', name => {
  const { buildSettings } = getConfiguration(appTarget, name).props;

  it.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'com.jumpwake.alarm'],
    ['MARKETING_VERSION', packageJson.version],
    ['TARGETED_DEVICE_FAMILY', 1],
    ['INFOPLIST_FILE', 'JumpWake/Info.plist'],
    ['CODE_SIGN_ENTITLEMENTS', 'JumpWake/JumpWake.entitlements'],
    ['SWIFT_OBJC_BRIDGING_HEADER', 'JumpWake/JumpWake-Bridging-Header.h'],
  ])('sets %s to %s', (key, expectedValue) => {
    expect(buildSettings).toHaveProperty(key, expectedValue);
  });

  it.each(['ActivityKit', 'AlarmKit', 'AppIntents'])(
    'weak-links %s, which iOS 15 lacks',
    framework => {
      const linkerFlags = [buildSettings.OTHER_LDFLAGS].flat().join(' ');

      expect(linkerFlags).toContain(`-weak_framework ${framework}`);
    },
  );

  it('takes the signing team from the environment', () => {
    const baseSettings = getConfiguration(
      project,
      name,
    ).getBaseConfigurationSettings();

    expect({ ...baseSettings, ...buildSettings }).toHaveProperty(
      'DEVELOPMENT_TEAM',
      '$(APPLE_TEAM_ID)',
    );
  });
});
