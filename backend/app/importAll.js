import { readdir } from 'node:fs/promises';

/** The modules in a folder, by file name and in its order. */
export async function importAll(folderUrl) {
  const files = (await readdir(folderUrl)).filter((file) => /(?<!\.test)\.js$/.test(file)).sort();
  const load = async (file) => [file.slice(0, -3), await import(new URL(file, folderUrl).href)];
  return Object.fromEntries(await Promise.all(files.map(load)));
}
