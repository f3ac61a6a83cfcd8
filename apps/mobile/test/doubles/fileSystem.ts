import { basename, dirname } from 'node:path/posix';

export const CACHE_DIRECTORY = '/var/app/Caches';
export const DOCUMENT_DIRECTORY = '/var/app/Documents';

/** Mirrors react-native-fs's RNFSManager. `files` maps a path or content URI to a Buffer. */
export function createFileSystemDouble(os: string) {
  const files = new Map();
  const directories = new Set<string>();
  const state = { isDiskFull: false, bytesRead: 0 };

  // On iOS, /var is a symbolic link to /private/var.
  const resolvePath = (path) => path.replace(/^\/private/, '');

  function listTree(path) {
    const root = resolvePath(path);
    return [...directories, ...files.keys()].filter(
      (entry) => entry === root || entry.startsWith(`${root}/`)
    );
  }

  function getContent(path) {
    const content = files.get(resolvePath(path));
    if (!content) throw new Error(`ENOENT: ${path}`);
    return content;
  }

  function writeContent(path, content) {
    if (!directories.has(dirname(path))) throw new Error(`ENOENT: ${path}`);
    files.set(path, state.isDiskFull ? content.subarray(0, 1) : content);
    if (state.isDiskFull) throw new Error(`ENOSPC: ${path}`);
  }

  function encodeResult(content) {
    state.bytesRead += content.length;
    return content.toString('base64');
  }

  const nativeModule = {
    RNFSCachesDirectoryPath: CACHE_DIRECTORY,
    RNFSDocumentDirectoryPath: DOCUMENT_DIRECTORY,
    RNFSLibraryDirectoryPath: '/var/app/Library',
    RNFSFileTypeRegular: 0,
    RNFSFileTypeDirectory: 1,

    async mkdir(path) {
      for (let current = path; current !== '/'; current = dirname(current))
        directories.add(current);
    },
    exists: async (path) => listTree(path).length > 0,
    readFile: async (path) => encodeResult(getContent(path)),
    readDir: async (directory) =>
      listTree(directory)
        .filter((path) => dirname(path) === directory)
        .map((path) => ({ path, name: basename(path), type: files.has(path) ? 0 : 1 })),
    writeFile: async (path, base64) => writeContent(path, Buffer.from(base64, 'base64')),
    appendFile: async (path, base64) =>
      writeContent(
        path,
        Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(base64, 'base64')])
      ),

    async read(path, length, position) {
      if (os === 'ios') throw new Error('The iOS double does not implement read');
      const content = getContent(path);
      if (position >= content.length) throw new Error('length=-1');
      return encodeResult(content.subarray(position, position + length));
    },
    async stat(path) {
      if (path.startsWith('content://')) throw new Error('File does not exist');
      return { size: getContent(path).length };
    },
    async unlink(path) {
      const entries = listTree(path);
      if (entries.length === 0) throw new Error(`ENOENT: ${path}`);
      for (const entry of entries) {
        files.delete(entry);
        directories.delete(entry);
      }
    },
  };

  return { files, state, nativeModule };
}
