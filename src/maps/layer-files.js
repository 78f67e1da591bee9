/**
 * The names of a layer's files on a phone. They are stored, so they never change.
 *
 * The `layerFiles` port keeps them, in a folder for each layer id. All its calls are async:
 * - `add(id, picked)`, `download(id, url, transfer)`: put the map file in as `SOURCE_FILE`.
 * - `upload(picked, url, transfer)` → `{ status, body }`. A transfer is `{ size, signal, onProgress }`.
 * - `open(id)` → `SOURCE_FILE` as the importer takes it, writable.
 * - `write(id, name, bytes)`, `remove(id, name?)`, `list()` → ids.
 * - `flat`: true where the renderer reads no .mbtiles, and neither turns nor fades an image.
 */
export const SOURCE_FILE = 'source'
/** JSON: `{ overlays: [{ file, corners, opacity, minZoom, maxZoom }], features }`. */
export const CONTENTS_FILE = 'contents.json'

export const tileFile = ({ z, x, y }) => `tiles/${z}/${x}/${y}`
