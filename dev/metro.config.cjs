module.exports = require('@duovink/mobile/metro.shared.cjs')(__dirname);
