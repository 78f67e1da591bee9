import { readFile } from 'node:fs/promises'
import { BlockList, isIPv4 } from 'node:net'
import { createBatctl } from '../batctl/index.js'
import { ownNetworks } from '../mesh/discovery/own-addresses.js'

/** One reading serves every phone that is checked together. */
const FRESH_MS = 1000
/** A node without batman-adv rarely gains it. */
const ABSENT_MS = 60_000
const ARP_ENTRY = /^(\S+)\s+\S+\s+0x[26]\s+(\S+)/gm

const readArpTable = () => readFile('/proc/net/arp', 'utf8').catch(() => '')

/** Knows which devices are on this node's own Wi-Fi. The options stand in for the system's. */
export function createLocalClients({
	clock,
	batctl = createBatctl(),
	arpTable = readArpTable,
	networks = ownNetworks,
}) {
	let reading = { until: -Infinity }

	function read() {
		if (clock.monotonic() < reading.until) return reading.result
		reading = { until: Infinity }
		reading.result = Promise.all([batctl.localClients(), arpTable()]).then(
			([macs, table]) => {
				reading.until = clock.monotonic() + (macs ? FRESH_MS : ABSENT_MS)
				const entries = [...table.matchAll(ARP_ENTRY)]
				return { macs, macOf: new Map(entries.map(([, ip, mac]) => [ip, mac])) }
			},
		)
		return reading.result
	}

	function isOnOwnNetwork(ip) {
		const own = new BlockList()
		for (const { address, prefix } of networks()) own.addSubnet(address, prefix)
		return isIPv4(ip) && own.check(ip)
	}

	return {
		/** Over batman-adv all share one subnet, so only the hardware address tells. */
		async identify(ip) {
			const { macs, macOf } = await read()
			return macs && macOf.has(ip) ? { mac: macOf.get(ip) } : { ip }
		},

		async isHere({ mac, ip }) {
			if (!mac) return isOnOwnNetwork(ip)
			return (await read()).macs?.includes(mac) ?? false
		},
	}
}
