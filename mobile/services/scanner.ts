/** A phone's scanner is part of the app, so there is nothing to load. */
export async function prepareScanner(): Promise<void> {}
