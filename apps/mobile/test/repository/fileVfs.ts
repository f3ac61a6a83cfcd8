import fs from 'node:fs';
import path from 'node:path';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

export const FILE_VFS_NAME = 'node-fs';

const SECTOR_SIZE_BYTES = 4096;
const MAX_PATH_LENGTH = 1024;

type FileOperation = 'write' | 'truncate' | 'sync' | 'delete';
type FileOperationHook = (operation: FileOperation) => void;

let fileOperationHook: FileOperationHook | null = null;

/** The hook runs before each operation that changes a file, and fails it by throwing. */
export function setFileOperationHook(hook: FileOperationHook | null): void {
  fileOperationHook = hook;
}

function syncDirectory(directoryPath: string) {
  const descriptor = fs.openSync(directoryPath, 'r');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}

/**
 * Gives sqlite-wasm real files through node:fs (https://sqlite.org/vfs.html).
 * It takes no locks, so only one connection may use a file at a time.
 */
export function installFileVfs({ capi, wasm, vfs }: Sqlite3Static): void {
  const descriptors = new Map();
  const getBytes = (pointer, byteCount) => wasm.heap8u().subarray(pointer, pointer + byteCount);

  function runFileOperation(operation: FileOperation, execute: () => void) {
    try {
      fileOperationHook?.(operation);
      execute();
      return capi.SQLITE_OK;
    } catch (error) {
      return error.code === 'ENOSPC' ? capi.SQLITE_FULL : capi.SQLITE_IOERR;
    }
  }

  const ioStruct = new capi.sqlite3_io_methods();
  ioStruct.$iVersion = 1;
  const ioMethods = {
    xClose(file) {
      fs.closeSync(descriptors.get(file));
      descriptors.delete(file);
      return capi.SQLITE_OK;
    },
    xRead(file, pointer, byteCount, offset) {
      const bytes = getBytes(pointer, byteCount);
      const readCount = fs.readSync(descriptors.get(file), bytes, 0, byteCount, Number(offset));
      if (readCount === byteCount) return capi.SQLITE_OK;
      bytes.fill(0, readCount);
      return capi.SQLITE_IOERR_SHORT_READ;
    },
    xWrite: (file, pointer, byteCount, offset) =>
      runFileOperation('write', () => {
        const bytes = getBytes(pointer, byteCount);
        fs.writeSync(descriptors.get(file), bytes, 0, byteCount, Number(offset));
      }),
    xTruncate: (file, size) =>
      runFileOperation('truncate', () => fs.ftruncateSync(descriptors.get(file), Number(size))),
    xSync: (file) => runFileOperation('sync', () => fs.fsyncSync(descriptors.get(file))),
    xFileSize(file, resultPointer) {
      wasm.poke64(resultPointer, BigInt(fs.fstatSync(descriptors.get(file)).size));
      return capi.SQLITE_OK;
    },
    xLock: () => capi.SQLITE_OK,
    xUnlock: () => capi.SQLITE_OK,
    xCheckReservedLock(_file, resultPointer) {
      // SQLite rolls back a leftover journal only when no other connection holds this lock.
      wasm.poke32(resultPointer, 0);
      return capi.SQLITE_OK;
    },
    xFileControl: () => capi.SQLITE_NOTFOUND,
    xSectorSize: () => SECTOR_SIZE_BYTES,
    xDeviceCharacteristics: () => capi.SQLITE_IOCAP_POWERSAFE_OVERWRITE,
  };

  const vfsStruct = new capi.sqlite3_vfs();
  const defaultVfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(null));
  Object.assign(vfsStruct, {
    $iVersion: 1,
    $szOsFile: capi.sqlite3_file.structInfo.sizeof,
    $mxPathname: MAX_PATH_LENGTH,
    $xRandomness: defaultVfs.$xRandomness,
    $xSleep: defaultVfs.$xSleep,
    $xCurrentTime: defaultVfs.$xCurrentTime,
  });
  const vfsMethods = {
    xOpen(_vfs, namePointer, file, flags, resultFlagsPointer) {
      const { O_RDWR, O_CREAT } = fs.constants;
      descriptors.set(file, fs.openSync(wasm.cstrToJs(namePointer), O_RDWR | O_CREAT));
      // pMethods is the first member of sqlite3_file.
      wasm.pokePtr(file, ioStruct.pointer);
      if (resultFlagsPointer) wasm.poke32(resultFlagsPointer, flags);
      return capi.SQLITE_OK;
    },
    xDelete: (_vfs, namePointer, shouldSyncDirectory) =>
      runFileOperation('delete', () => {
        const filePath = wasm.cstrToJs(namePointer);
        fs.rmSync(filePath, { force: true });
        // Windows cannot sync a directory.
        if (shouldSyncDirectory && process.platform !== 'win32')
          syncDirectory(path.dirname(filePath));
      }),
    xAccess(_vfs, namePointer, _flags, resultPointer) {
      wasm.poke32(resultPointer, Number(fs.existsSync(wasm.cstrToJs(namePointer))));
      return capi.SQLITE_OK;
    },
    xFullPathname(_vfs, namePointer, maxLength, resultPointer) {
      wasm.cstrncpy(resultPointer, namePointer, maxLength);
      return capi.SQLITE_OK;
    },
  };

  // installVfs tests `instanceof Function`, which is false for a function from Jest's sandbox.
  for (const method of Object.values({ ...ioMethods, ...vfsMethods })) {
    Object.setPrototypeOf(method, Object.getPrototypeOf(vfs.installVfs));
  }
  vfs.installVfs({
    io: { struct: ioStruct, methods: ioMethods },
    vfs: { struct: vfsStruct, methods: vfsMethods, name: FILE_VFS_NAME },
  });
}
