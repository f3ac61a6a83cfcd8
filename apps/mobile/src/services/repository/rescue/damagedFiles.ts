import { DAMAGED_FILE_RETENTION_DAYS, type DamagedFile } from '../Repository';
import { DATABASE_FILE_NAME, type SqlDriver } from '../SqlDriver';

const RETENTION_MS = DAMAGED_FILE_RETENTION_DAYS * 24 * 60 * 60 * 1000;
/** A sequence number, which a wrong clock cannot reorder, then the time of the move. */
const FILE_NAME_PATTERN = /^damaged-(\d+)-(\d+)\.sqlite$/;

export async function listDamagedFiles(driver: SqlDriver) {
  return (await driver.listFiles())
    .map((name) => FILE_NAME_PATTERN.exec(name))
    .filter((match) => match !== null)
    .map(([name, sequenceNumber, movedAtMs]) => ({
      name,
      sequenceNumber: Number(sequenceNumber),
      expiresAt: new Date(Number(movedAtMs) + RETENTION_MS),
    }))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export async function deleteDamagedFiles(
  driver: SqlDriver,
  files: readonly DamagedFile[]
): Promise<void> {
  for (const { name } of files) await driver.deleteFile(name);
}

/** The connection must be closed. */
export async function setDatabaseAside(driver: SqlDriver): Promise<void> {
  const lastNumber = (await listDamagedFiles(driver)).at(-1)?.sequenceNumber ?? 0;
  await driver.renameFile(DATABASE_FILE_NAME, `damaged-${lastNumber + 1}-${Date.now()}.sqlite`);
}
