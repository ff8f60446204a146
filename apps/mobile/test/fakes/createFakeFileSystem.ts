/** The part of @dr.pogodin/react-native-fs that the app uses, with the stricter platform's rules. */
export function createFakeFileSystem() {
  const files = new Map<string, string>();
  const directories = new Set<string>();
  const listTree = (root: string) =>
    [...files.keys(), ...directories].filter((path) => `${path}/`.startsWith(`${root}/`));

  function readFile(pathOrUri: string) {
    const content = files.get(pathOrUri.replace('file://', ''));
    if (content === undefined) {
      throw new Error(`ENOENT: ${pathOrUri}`);
    }
    return content;
  }

  async function copyFile(source: string, destination: string) {
    if (files.has(destination) || !directories.has(destination.replace(/\/[^/]*$/, ''))) {
      throw new Error(`Cannot create ${destination}.`);
    }
    files.set(destination, readFile(source));
  }

  return {
    files,
    directories,
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    ExternalCachesDirectoryPath: '/external/caches',
    ExternalDirectoryPath: '/external/files',
    TemporaryDirectoryPath: '/tmp',
    copyFile,
    exists: async (path: string) => listTree(path).length > 0,
    mkdir: async (path: string) => void directories.add(path),
    stat: async (path: string) => ({ size: readFile(path).length, mtime: new Date(1_000) }),
    async moveFile(source: string, destination: string) {
      await copyFile(source, destination);
      files.delete(source);
    },
    async readdir(directory: string) {
      if (!directories.has(directory)) {
        throw new Error(`ENOENT: ${directory}`);
      }
      return listTree(directory)
        .filter((path) => path !== directory)
        .map((path) => path.slice(directory.length + 1));
    },
    async unlink(root: string) {
      if (listTree(root).length === 0) {
        throw new Error(`ENOENT: ${root}`);
      }
      listTree(root).forEach((path) => files.delete(path) || directories.delete(path));
    },
  };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
