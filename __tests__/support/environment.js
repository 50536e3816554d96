const { TestEnvironment } = require('jest-environment-node');
const ws = require('ws');

/** `ws` throws an error event that has no listener; a phone's socket does not. */
class WebSocket extends ws.WebSocket {
  constructor(...parameters) {
    super(...parameters);
    this.on('error', () => undefined);
  }
}

/**
 * React Native's Jest environment plus real networking. jest-expo replaces
 * `fetch` and `WebSocket` with mocks; `setup.ts` restores them from here.
 */
module.exports = class NetworkEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    // A test has only a copy of `process.env`, so it names its time zone in `@jest-environment-options`.
    process.env.TZ =
      config.projectConfig.testEnvironmentOptions.timeZone ?? 'UTC';
  }

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, WebSocket, URL, TextDecoder };
  }
};
