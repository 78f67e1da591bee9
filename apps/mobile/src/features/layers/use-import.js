import { useEffect, useRef, useState } from 'react'
import { TEXTS } from '@core/texts'
import { pickMapFile } from '@/platform/layer-file-dialog'
import { toast } from '@/ui'
import { useLayers } from './use-layers'

function explain({ message }, fileName) {
	const isDamaged = message.startsWith(`${TEXTS.damagedMap}: `)
	const cause = isDamaged ? message.slice(TEXTS.damagedMap.length + 2) : message
	return {
		text: isDamaged ? TEXTS.damagedMap : 'The map was not imported',
		detail: fileName ? `${fileName}: ${cause}` : cause,
	}
}

/** Picks a file, asks where it goes if there is a choice, and holds what went wrong. */
export function useImport() {
	const { connected, actions } = useLayers()
	const [picked, setPicked] = useState()
	const [failure, setFailure] = useState()
	const isOnScreen = useRef(false)
	useEffect(() => {
		isOnScreen.current = true
		return () => {
			isOnScreen.current = false
		}
	}, [])

	function fail(error, fileName) {
		const { text, detail } = explain(error, fileName)
		// A large file takes a while, and its owner may be back on the map.
		if (isOnScreen.current) setFailure({ text, detail })
		else toast(text, detail)
	}

	async function run(file, location) {
		setPicked(undefined)
		await actions
			.importFile(file, location)
			.catch((error) => fail(error, file.name))
		file.release()
	}

	return {
		picked,
		failure,
		async begin() {
			setFailure(undefined)
			const file = await pickMapFile().catch(fail)
			if (file && connected) setPicked(file)
			else if (file) await run(file, 'phone')
		},
		sendTo: (location) => run(picked, location),
		cancel() {
			picked.release()
			setPicked(undefined)
		},
		dismiss: () => setFailure(undefined),
	}
}
