import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'mobile');
const web = path.join(root, 'web');

const STAMP = 'sources.sha256';
const SOURCES = ['core', 'mobile', 'package-lock.json', 'scripts/buildWeb.js'];
const NOT_SOURCES = /^(node_modules|\.expo|dist|ios|android|tests)$|\.test\.js$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;

/** QUICK_BUILD=1 trades a tenth more bytes on the wire for a faster build. */
const brotliQuality = process.env.QUICK_BUILD === '1' ? 4 : 11;

function filesUnder(file, skipped) {
  if (!fs.statSync(file).isDirectory()) return [file];
  return fs
    .readdirSync(file)
    .filter((name) => !skipped?.test(name))
    .sort()
    .flatMap((name) => filesUnder(path.join(file, name), skipped));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) =>
    filesUnder(path.join(root, source), NOT_SOURCES),
  )) {
    hash.update(`${path.relative(root, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** A full build also serves someone who asks for a quick one, but not the other way round. */
function isFresh(sources) {
  const stamp = path.join(web, STAMP);
  if (!fs.existsSync(stamp)) return false;
  const [builtSources, builtQuality] = fs.readFileSync(stamp, 'utf8').split(' ');
  return builtSources === sources && Number(builtQuality) >= brotliQuality;
}

function exportApp(folder) {
  const expo = createRequire(path.join(mobile, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: mobile,
      // Progress goes to stderr, since `npm pack --json` passes this script's stdout on.
      stdio: ['ignore', process.stderr, process.stderr],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        WEB_BASE_URL: '/app',
      },
    },
  );
  if (status !== 0) throw new Error('The web app could not be built; the cause is above.');
}

async function compress(file) {
  const bytes = fs.readFileSync(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: brotliQuality };
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
}

/** Builds aside and renames, so that a failed or interrupted build never leaves half an app. */
async function build(sources) {
  fs.mkdirSync(path.join(mobile, '.expo'), { recursive: true });
  const scratch = fs.mkdtempSync(path.join(mobile, '.expo', 'web-'));
  const built = path.join(scratch, 'new');
  try {
    console.error('Building the web app. This takes a minute or two the first time.');
    exportApp(built);
    console.error('Compressing it.');
    await Promise.all(
      filesUnder(built)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(compress),
    );
    fs.writeFileSync(path.join(built, STAMP), `${sources} ${brotliQuality}`);
    if (fs.existsSync(web)) fs.renameSync(web, path.join(scratch, 'old'));
    fs.renameSync(built, web);
    console.error('The web app is ready.');
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
}

try {
  const sources = hashSources();
  if (!isFresh(sources)) await build(sources);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
