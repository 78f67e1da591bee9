import { useState } from 'react'
import { useClient } from '@/client/ClientProvider'
import { Button, Column, Field, useForm } from '@/ui'

/** For when the node is not found by itself. */
export function AddressForm() {
	const client = useClient()
	const [open, setOpen] = useState(false)
	const form = useForm({
		initial: { address: '' },
		onSubmit: ({ address }) => client.link.connect(address),
	})

	if (!open) {
		return (
			<Button
				label="Type the node’s address"
				variant="secondary"
				onPress={() => setOpen(true)}
				testID="type-address"
			/>
		)
	}
	return (
		<Column>
			<Field
				label="Node address"
				hint="Such as 10.41.0.2 or ridge.local:4780"
				inputMode="url"
				autoCapitalize="none"
				autoCorrect={false}
				autoFocus
				{...form.field('address')}
				testID="address"
			/>
			<Button
				label="Connect to this address"
				onPress={form.submit}
				testID="address-submit"
			/>
		</Column>
	)
}
