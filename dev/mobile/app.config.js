require('tsx/cjs');

const { createAppConfig } = require('../../apps/mobile/app.config.ts');

// The development build is the production app with another entry point.
module.exports = createAppConfig('../../apps/mobile/assets');
