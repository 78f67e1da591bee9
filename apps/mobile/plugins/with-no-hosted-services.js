const {
	AndroidConfig,
	withAndroidManifest,
	withEntitlementsPlist,
} = require('expo/config-plugins')

const FIREBASE_SWITCHES = {
	firebase_messaging_auto_init_enabled: 'false',
	firebase_data_collection_default_enabled: 'false',
	firebase_analytics_collection_deactivated: 'true',
}

/** expo-notifications brings Firebase and Apple's push entitlement. All our notifications are local. */
module.exports = function withNoHostedServices(config) {
	config = withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults['aps-environment']
		return entitlements
	})
	return withAndroidManifest(config, (manifest) => {
		const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
			AndroidConfig.Manifest
		const application = getMainApplicationOrThrow(manifest.modResults)
		for (const [name, value] of Object.entries(FIREBASE_SWITCHES)) {
			addMetaDataItemToMainApplication(application, name, value)
		}
		return manifest
	})
}
