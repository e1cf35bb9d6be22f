import { execSync } from 'node:child_process';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { expect, test } from 'vitest';
import { describeSettings } from '../app/config.js';
import { runCommand, temporaryFolder } from './support/processes.js';

const ROOT = path.join(import.meta.dirname, '../..');
const SOURCES = ['backend', 'core', 'samples'];
const read = (file) => readFile(path.join(ROOT, file), 'utf8');
const manifest = JSON.parse(await read('package.json'));
const isTest = (file) => /\.test\.js$|(^|\/)tests\//.test(file);

async function filesUnder(folder) {
  const entries = await readdir(path.join(ROOT, folder), { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return files.map(({ parentPath, name }) => path.relative(ROOT, path.join(parentPath, name)));
}

const product = (await Promise.all(SOURCES.map(filesUnder))).flat().filter((file) => !isTest(file));

/** Packs a copy that has no scripts, as npm would otherwise build the web app first. */
async function packedFiles(webFiles) {
  const copy = await temporaryFolder();
  for (const name of [...SOURCES, '.gitignore']) {
    await cp(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  await writeFile(path.join(copy, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  for (const file of [...webFiles, 'data/database.sqlite']) {
    await mkdir(path.dirname(path.join(copy, file)), { recursive: true });
    await writeFile(path.join(copy, file), '');
  }
  const [{ files }] = JSON.parse(execSync('npm pack --dry-run --json', { cwd: copy }));
  return files.map((file) => file.path);
}

test('the package holds the whole product, and no tests or data', async () => {
  // Expo puts a package's fonts under its path in the checkout.
  const web = ['web/index.html', 'web/assets/__node_modules/fonts/a.ttf'];
  expect((await packedFiles(web)).sort()).toEqual([...product, ...web, 'package.json'].sort());
});

test('all that the product imports is in the package or among its dependencies', async () => {
  const isThere = (from, name) => {
    if (name.startsWith('.')) return product.includes(path.join(path.dirname(from), name));
    if (name.startsWith('#')) return product.includes(name.slice(1));
    return isBuiltin(name) || /^(@[^/]+\/)?[^/]+/.exec(name)[0] in manifest.dependencies;
  };
  const missing = [];
  for (const file of product.filter((name) => name.endsWith('.js'))) {
    for (const [, name] of (await read(file)).matchAll(/ from '([^']+)';$/gm)) {
      if (!isThere(file, name)) missing.push(`${file}: ${name}`);
    }
  }
  expect(missing).toEqual([]);
});

test('--help and the manual name every command and setting', async () => {
  const commands = ['serve', 'local', 'backup', 'restore', 'moderator', 'bank'];
  const names = [...commands, ...describeSettings().map(([name]) => name)];
  for (const text of [(await runCommand(['--help'], {})).stdout, await read('docs/running.md')]) {
    expect(names.filter((name) => !text.includes(name))).toEqual([]);
  }
});
