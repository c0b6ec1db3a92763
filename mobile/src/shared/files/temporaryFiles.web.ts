/** A browser shows and saves files from memory, so there is nothing to delete. */
export async function deleteTemporaryFiles(): Promise<void> {}
