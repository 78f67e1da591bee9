const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

// Android's default of 6 MB would fill within one long search.
const STORAGE_MEGABYTES = '1024'

module.exports = function withRoomForHistory(config) {
	return withGradleProperties(config, (gradle) => {
		gradle.modResults =
			AndroidConfig.BuildProperties.updateAndroidBuildProperty(
				gradle.modResults,
				'AsyncStorage_db_size_in_MB',
				STORAGE_MEGABYTES,
			)
		return gradle
	})
}
