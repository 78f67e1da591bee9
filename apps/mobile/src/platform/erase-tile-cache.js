/** iOS keeps tiles in the cache folder, with everything else. */
export async function eraseTileCache() {}
