import { parseRecording } from '../../../dev/motion/parseRecording';

it.each([
  ['plain CSV', 'timestamp_ms,x,y,z\n20,0.1,-0.2,1\n'],
  [
    'a byte order mark and CRLF',
    '\uFEFFtimestamp_ms,x,y,z\r\n20,0.1,-0.2,1\r\n',
  ],
  ['mixed line endings', 'timestamp_ms,x,y,z\n20,0.1,-0.2,1\r\n'],
  ['semicolons', 'timestamp_ms;x;y;z\n20;0.1;-0.2;1'],
  ['quoted fields', '"timestamp_ms","x","y","z"\n"20","0.1","-0.2","1"'],
  ['padding and capitals', 'Timestamp_ms, X, Y, Z\n20, 0.1, -0.2, 1'],
  ['reordered and extra columns', 'z,y,x,note,timestamp_ms\n1,-0.2,0.1,a,20'],
  [
    'comments and empty rows',
    '# Phone\ntimestamp_ms,x,y,z\n\n20,0.1,-0.2,1\n,,,\n',
  ],
  ['exponents', 'timestamp_ms,x,y,z\n2E1,1e-1,-2e-1,1'],
])('reads %s', (_, csvText) => {
  expect(parseRecording(csvText)).toEqual([
    { timestampMs: 20, x: 0.1, y: -0.2, z: 1 },
  ]);
});

it.each([
  ['an empty file', '', 'missing: timestamp_ms, x, y, z'],
  ['a missing column', 'timestamp_ms,x,y\n0,0,0', 'missing: z'],
  ['a header alone', 'timestamp_ms,x,y,z\n', 'no data rows'],
  [
    'a short row',
    'timestamp_ms,x,y,z\n0,0,0,1\n20,0,0',
    'Data row 2: Too few fields',
  ],
  ['an empty value', 'timestamp_ms,x,y,z\n0,0,,1', 'Data row 1: y is ""'],
  [
    'a value with a unit',
    'timestamp_ms,x,y,z\n0,0,0,1g',
    'Data row 1: z is "1g"',
  ],
])('names the fault in %s', (_, csvText, expectedMessage) => {
  expect(() => parseRecording(csvText)).toThrow(expectedMessage);
});
