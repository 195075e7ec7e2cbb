import packageJson from '../../../package.json';
import { generateSpecFile } from '../codegen';
import { readText } from '../repository';
import { findCaptures, PACKAGE_DIRECTORY, readSources } from './androidProject';

const LIFECYCLE_SIGNATURES = ['initialize()', 'invalidate()'];

const moduleSource = readText(
  `${PACKAGE_DIRECTORY}/bridge/SystemAlarmModule.kt`,
);

/** Converts each abstract Java method to Kotlin, where a primitive's name is capitalized. */
function getAbstractSignatures(javaSource: string) {
  return findCaptures(javaSource, /abstract \w+ (\w+)\((.*)\)/g).map(
    ([methodName, parameterList]) => {
      const parameters = findCaptures(parameterList, /(\w)(\w*) (\w+)/g).map(
        ([typeInitial, typeSuffix, name]) =>
          `${name}: ${typeInitial.toUpperCase()}${typeSuffix}`,
      );
      return `${methodName}(${parameters.join(', ')})`;
    },
  );
}

function getOverrideSignatures(kotlinSource: string) {
  return findCaptures(kotlinSource, /override fun (\w+)\(([^)]*)\)/g).map(
    ([methodName, parameterList]) => {
      const parameters = parameterList.match(/\w+: [\w?]+/g) ?? [];
      return `${methodName}(${parameters.join(', ')})`;
    },
  );
}

describe('SystemAlarmModule', () => {
  it('overrides each method of the generated class with its exact signature', () => {
    const specSource = generateSpecFile(
      'android',
      'NativeSystemAlarmSpec.java',
    );
    const expectedSignatures = [
      ...LIFECYCLE_SIGNATURES,
      ...getAbstractSignatures(specSource),
    ];

    expect(getOverrideSignatures(moduleSource)).toEqual(expectedSignatures);
  });

  it('imports the generated class from the package in codegenConfig', () => {
    const { javaPackageName } = packageJson.codegenConfig.android;

    expect(moduleSource).toContain(
      `import ${javaPackageName}.NativeSystemAlarmSpec`,
    );
  });
});

describe('HermesTimeZone', () => {
  it('has a JNI function for its external method', () => {
    const source = readText(`${PACKAGE_DIRECTORY}/bridge/HermesTimeZone.kt`);
    const [names] = findCaptures(
      source,
      /^package (\S+).*^object (\w+).*external fun (\w+)/gms,
    );

    const expectedSymbol = `Java_${names.join('_').replaceAll('.', '_')}`;

    expect(readSources(/\.cpp$/)).toContain(`${expectedSymbol}(`);
  });
});
