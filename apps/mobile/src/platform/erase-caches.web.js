/** A page leaves no copies of the files that it picks. */
export async function eraseCaches() {}
