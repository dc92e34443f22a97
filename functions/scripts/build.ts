import { buildSync } from 'esbuild';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { requireDeclared } from './requireDeclared';
import { writeLockfile } from './writeLockfile';

const folder = join(__dirname, '..');

const { metafile } = buildSync({
  absWorkingDir: folder,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node22',
  packages: 'external',
  metafile: true,
});

requireDeclared(
  Object.values(metafile.outputs).flatMap(({ imports }) => imports.map(({ path }) => path)),
  Object.keys(dependencies),
);
writeLockfile(folder);
