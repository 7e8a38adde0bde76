const { getDefaultConfig } = require('expo/metro-config')
const releaseConfig = require('../metro.config')

const config = getDefaultConfig(__dirname)
config.watchFolders = [releaseConfig.projectRoot]
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions

module.exports = config
