module.exports = {
  dependencies: {
    // iOS scans with VisionCamera's object output. This package's ML Kit pod
    // cannot be linked for arm64 simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
