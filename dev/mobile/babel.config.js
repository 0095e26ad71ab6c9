module.exports = require('@yieldband/mobile/babel.config');
