/** Readies Skia. Call it before importing anything that uses it. Phones have it built in. */
export async function startSkia(): Promise<void> {}
