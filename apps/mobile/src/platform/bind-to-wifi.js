/** iOS sends local addresses over Wi-Fi by itself. */
export async function bindToWifi() {}
