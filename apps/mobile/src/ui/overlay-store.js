import { AccessibilityInfo } from 'react-native'
import { createStore } from 'zustand'

const MAX_TOASTS = 3

export const overlayStore = createStore(() => ({
	hosts: [],
	toasts: [],
	questions: [],
}))

let nextId = 0

export function toast(text, detail) {
	AccessibilityInfo.announceForAccessibility(text)
	overlayStore.setState(({ toasts }) => ({
		toasts: [
			...toasts.filter((shown) => shown.text !== text),
			{ id: nextId++, text, detail },
		].slice(-MAX_TOASTS),
	}))
}

export function dismissToast(id) {
	overlayStore.setState(({ toasts }) => ({
		toasts: toasts.filter((shown) => shown.id !== id),
	}))
}

export function showError(error) {
	toast(error.message)
}

/** Asks, and resolves to the answer. Questions wait their turn. */
export function confirm(wording) {
	return new Promise((resolve) => {
		const id = nextId++
		const answer = (accepted) => {
			overlayStore.setState(({ questions }) => ({
				questions: questions.filter((asked) => asked.id !== id),
			}))
			resolve(accepted)
		}
		overlayStore.setState(({ questions }) => ({
			questions: [...questions, { ...wording, id, answer }],
		}))
	})
}
