import { useState } from 'react'
import { useAction } from './use-action'

/**
 * Text fields that are checked on submit, and from then on as they change. `validate` maps the
 * values to a message for each field that has a problem.
 */
export function useForm({ initial, validate = () => ({}), onSubmit }) {
	const [values, setValues] = useState(initial)
	const [submitted, setSubmitted] = useState(false)
	const action = useAction(onSubmit)
	const problems = validate(values)

	function submit() {
		setSubmitted(true)
		if (action.busy || Object.values(problems).some(Boolean)) return
		action.run(values)
	}

	function set(name, value) {
		action.clearError()
		setValues((before) => ({ ...before, [name]: value }))
	}

	/** Props for a Field. The last one also shows a failed submit, which is then beside the button. */
	const field = (name, { last = true } = {}) => ({
		value: values[name],
		onChangeText: (text) => set(name, text),
		error: (submitted && problems[name]) || (last ? action.error : undefined),
		...(last && { onSubmitEditing: submit, returnKeyType: 'go' }),
	})

	return { values, set, field, submit, busy: action.busy }
}
