import { generateSpecFile } from '../codegen';
import { readText } from '../repository';

function getMethodSignatures(source: string) {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

describe('RCTSystemAlarm', () => {
  it('implements each method of the generated protocol with its exact signature', () => {
    const [protocol] = generateSpecFile('ios', 'JumpWakeSpec.h').match(
      /@protocol NativeSystemAlarmSpec.+?@end/s,
    )!;
    const expectedSignatures = getMethodSignatures(protocol);

    const [, implementation] = readText(
      'ios/JumpWake/SystemAlarm/RCTSystemAlarm.mm',
    ).split('#pragma mark - NativeSystemAlarmSpec');

    expect(getMethodSignatures(implementation)).toEqual(expectedSignatures);
  });
});
