import { UserError } from '../errors.js'

/** A message's JPEG, among the team's sealed files. */
export function createPhotoFiles(teamFiles) {
	const nameOf = (id) => `photo-${id}`
	return {
		read: (id) => teamFiles.read(nameOf(id)),
		write: (id, jpeg) =>
			teamFiles.write(nameOf(id), jpeg).catch((cause) => {
				throw new UserError(
					'storage_full',
					'This phone could not save the photo. Free some of its storage',
					{ cause },
				)
			}),
		delete: (id) => teamFiles.delete(nameOf(id)),
	}
}
