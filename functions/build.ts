import { buildSync } from 'esbuild';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from './package.json';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');
const TEMPLATE_PATH = path.join(__dirname, '../voter/dist/index.html');

/** Cloud Functions installs these packages. The rest is bundled, since a workspace cannot be deployed. */
const runtimeDependencies = {
  'firebase-admin': dependencies['firebase-admin'],
  'firebase-functions': dependencies['firebase-functions'],
};

buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(runtimeDependencies),
  define: { VOTER_PAGE_TEMPLATE: JSON.stringify(readFileSync(TEMPLATE_PATH, 'utf8')) },
  logLevel: 'info',
});

const manifest = {
  name: 'rankshape-functions',
  private: true,
  main: 'index.js',
  dependencies: runtimeDependencies,
};
writeFileSync(path.join(OUTPUT_DIRECTORY, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
