/** Only a browser needs one. */
export const secureAddress = () => undefined
