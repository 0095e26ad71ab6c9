module.exports = require('@yieldband/mobile/tailwind.config');
