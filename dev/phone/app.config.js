const createAppConfig = require('../../mobile/app.config');

// Metro serves the development app at the root, not under /app.
module.exports = (context) => ({ ...createAppConfig(context), experiments: {} });
