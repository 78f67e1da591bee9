import { readFile } from 'node:fs/promises'
import { BlockList, isIPv4 } from 'node:net'
import { createBatctl } from '../batctl/index.js'
import { reuseReading } from '../batctl/reuse-reading.js'
import { ownNetworks } from '../mesh/discovery/own-addresses.js'

const ARP_ENTRY = /^(\S+)\s+\S+\s+0x[26]\s+(\S+)/gm

const readArpTable = () => readFile('/proc/net/arp', 'utf8').catch(() => '')

/** Knows which devices are on this node's own Wi-Fi. The options stand in for the system's. */
export function createLocalClients({
	clock,
	batctl = createBatctl(),
	arpTable = readArpTable,
	networks = ownNetworks,
}) {
	const read = reuseReading(clock, async () => {
		const macs = await batctl.localClients()
		if (!macs) return undefined
		const entries = [...(await arpTable()).matchAll(ARP_ENTRY)]
		return { macs, macOf: new Map(entries.map(([, ip, mac]) => [ip, mac])) }
	})

	function isOnOwnNetwork(ip) {
		const own = new BlockList()
		for (const { address, prefix } of networks()) own.addSubnet(address, prefix)
		return isIPv4(ip) && own.check(ip)
	}

	return {
		/** Over batman-adv all share one subnet, so only the hardware address tells. */
		async identify(ip) {
			const mac = (await read())?.macOf.get(ip)
			return mac ? { mac } : { ip }
		},

		async isHere({ mac, ip }) {
			if (!mac) return isOnOwnNetwork(ip)
			return (await read())?.macs.includes(mac) ?? false
		},
	}
}
