const path = require('node:path');
const { pathToFileURL } = require('node:url');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('undici');

const FIXTURES_URL = pathToFileURL(
  path.join(__dirname, '../../server/test/fixtures/index.ts'),
).href;

/**
 * Runs the real server outside Jest's module registry. Tests reach its fixtures through the global
 * `server`, and Node's network classes, which the preset replaces with stubs, through `nodeGlobals`.
 */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    await import('tsx/esm');
    this.global.server = await import(FIXTURES_URL);
    this.global.nodeGlobals = { fetch, FormData, Blob, Response, WebSocket };
    await this.global.server.startTestServer();
  }

  async teardown() {
    await this.global.server.stopTestServer();
    await super.teardown();
  }
};
