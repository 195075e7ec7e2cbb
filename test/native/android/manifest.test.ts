import { readText } from '../repository';
import {
  findCaptures,
  MAIN_DIRECTORY,
  NAMESPACE,
  PACKAGE_DIRECTORY,
} from './androidProject';

const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

describe('AndroidManifest.xml', () => {
  it.each(findCaptures(manifest, /android:name="\.([\w.]+)"/g))(
    'names an existing class, %s',
    relativeName => {
      const segments = relativeName.split('.');
      const expectedPackage = [NAMESPACE, ...segments.slice(0, -1)].join('.');

      const source = readText(`${PACKAGE_DIRECTORY}/${segments.join('/')}.kt`);

      expect(source).toContain(`package ${expectedPackage}\n`);
      expect(source).toContain(`\nclass ${segments.at(-1)} :`);
    },
  );

  it.each([
    '.delivery.AlarmReceiver',
    '.ringing.RingingService',
    '.UnlockActivity',
  ])('lets %s run before the first unlock', className => {
    const startTag = manifest
      .split('<')
      .find(tag => tag.includes(`android:name="${className}"`));

    expect(startTag).toContain('android:directBootAware="true"');
  });
});
