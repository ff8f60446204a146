import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Removes a file or a whole directory. `unlink` alone rejects for an absent path. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
