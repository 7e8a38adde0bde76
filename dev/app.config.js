const { name, slug, version, scheme, orientation } = require('../app.json').expo

// Native builds are made from the repository root, so the plugins and the store settings stay there.
module.exports = { name, slug, version, scheme, orientation, platforms: ['ios', 'android', 'web'] }
