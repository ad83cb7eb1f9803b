require('tsx/cjs');

// The development build is the production app with another entry point.
module.exports = require('../../apps/mobile/app.config.ts').default;
