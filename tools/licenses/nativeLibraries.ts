interface NativeLibrary {
  name: string;
  /** An SPDX identifier. */
  license: string;
  holder: string;
}

const AOSP = 'The Android Open Source Project';
const META = 'Meta Platforms, Inc. and affiliates';

/** The open-source runtime libraries that the linked packages take from Maven or CocoaPods. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidX', license: 'Apache-2.0', holder: AOSP },
  { name: 'AppAuth', license: 'Apache-2.0', holder: 'The AppAuth Authors' },
  { name: 'Boost', license: 'BSL-1.0', holder: 'the Boost authors' },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    holder: '2006-2011, the V8 project authors',
  },
  {
    name: 'EventBus',
    license: 'Apache-2.0',
    holder: 'Markus Junginger, greenrobot',
  },
  { name: 'fast_float', license: 'MIT', holder: 'The fast_float authors' },
  { name: 'fbjni', license: 'Apache-2.0', holder: META },
  {
    name: 'fmt',
    license: 'MIT',
    holder: '2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', license: 'Apache-2.0', holder: META },
  { name: 'Fresco', license: 'MIT', holder: META },
  { name: 'glog', license: 'BSD-3-Clause', holder: 'Google Inc.' },
  { name: 'Guava', license: 'Apache-2.0', holder: 'The Guava Authors' },
  { name: 'Hermes', license: 'MIT', holder: META },
  { name: 'Kotlin', license: 'Apache-2.0', holder: 'JetBrains s.r.o.' },
  { name: 'Material Components', license: 'Apache-2.0', holder: AOSP },
  { name: 'OkHttp', license: 'Apache-2.0', holder: 'Square, Inc.' },
  { name: 'Okio', license: 'Apache-2.0', holder: 'Square, Inc.' },
  {
    name: 'SocketRocket',
    license: 'BSD-3-Clause',
    holder: '2016-present, Facebook, Inc.',
  },
  { name: 'SoLoader', license: 'Apache-2.0', holder: META },
  {
    name: 'TensorFlow Lite (LiteRT)',
    license: 'Apache-2.0',
    holder: 'The TensorFlow Authors',
  },
];
