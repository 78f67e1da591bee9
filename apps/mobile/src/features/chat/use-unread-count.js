import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'

export const useUnreadCount = () =>
	useStore(useClient().chat.store, ({ unread }) => unread)
