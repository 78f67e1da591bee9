import { audio } from '@/platform/audio'
import { backgroundClock as clock } from '@/platform/background-clock'
import { crypto } from '@/platform/crypto'
import { files } from '@/platform/files'
import { layerFiles } from '@/platform/layer-files'
import { createNetworkPorts } from '@/platform/network'
import { secrets } from '@/platform/secrets'
import { storage } from '@/platform/storage'

export function createPorts() {
	return {
		audio,
		clock,
		crypto,
		files,
		layerFiles,
		secrets,
		storage,
		...createNetworkPorts({ clock }),
	}
}
