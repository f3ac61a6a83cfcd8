import fs from 'node:fs';

export const PAGE_SIZE_BYTES = 4096;

export function zeroPage(bytes, pageNumber) {
  return bytes.fill(0, (pageNumber - 1) * PAGE_SIZE_BYTES, pageNumber * PAGE_SIZE_BYTES);
}

/** Returns a new connection to the database, after zeroing the root page of a table or index. */
export async function zeroRootPage(database, name) {
  const [{ rootpage }] = await database
    .connect()
    .driver.query({ sql: 'SELECT rootpage FROM sqlite_schema WHERE name = ?', params: [name] });
  const connection = database.connect();
  fs.writeFileSync(database.filePath, zeroPage(fs.readFileSync(database.filePath), rootpage));
  return connection;
}
