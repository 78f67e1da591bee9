import WifiManager from 'react-native-wifi-reborn'

let pending

/**
 * Android sends everything over cellular while the Wi-Fi has no internet, as a node's has not.
 * A binding lasts for one association, so this is called before each dial. It resolves only
 * once there is a Wi-Fi, and Android allows an app 100 open requests, so callers share one.
 */
export function bindToWifi() {
	pending ??= WifiManager.forceWifiUsageWithOptions(true, { noInternet: true })
		// Unbound, a phone without mobile data still reaches the node.
		.catch(() => {})
		.finally(() => {
			pending = undefined
		})
	return pending
}
