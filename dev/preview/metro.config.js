const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');
const connect = require('connect');
const serveStatic = require('serve-static');

const phoneConfig = require('../../metro.config');

/** Project directories that the page can fetch from `/files/DIRECTORY/`. */
const STATIC_DIRECTORIES = ['assets', 'dev', 'node_modules'];

function addStaticRoutes(metroMiddleware) {
  const server = connect();
  for (const directory of STATIC_DIRECTORIES) {
    server.use(
      `/files/${directory}`,
      serveStatic(path.join(phoneConfig.projectRoot, directory)),
    );
  }
  server.use(
    serveStatic(path.join(__dirname, 'public'), { extensions: ['html'] }),
  );
  return server.use(metroMiddleware);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    // react-native-web's Image reads its own registry, not React Native's.
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: { enhanceMiddleware: addStaticRoutes },
});
