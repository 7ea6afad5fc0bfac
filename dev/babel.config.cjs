module.exports = require('@duovink/mobile/babel.config.cjs');
