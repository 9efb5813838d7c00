import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Passage } from '@lamplit/core';
import { build } from 'esbuild';
import manifest from '../package.json';

const ROOT = fileURLToPath(new URL('../..', import.meta.url).href);

/** The folder is installed away from the lockfile, so its manifest names the tested versions. */
async function pinnedDependencies(): Promise<Record<string, string>> {
  const { packages } = JSON.parse(await readFile(join(ROOT, 'package-lock.json'), 'utf8'));
  const locked = (path: string) => (packages[`server/${path}`] ?? packages[path]).version;
  return Object.fromEntries(
    Object.keys(manifest.dependencies).map((name) => [name, locked(`node_modules/${name}`)]),
  );
}

/**
 * Writes a folder that runs anywhere once its dependencies are installed, and returns the source
 * files that went into it. The catalogue goes in as data, so the scripture packages stay behind.
 */
export async function buildServer(outdir: string, catalogue: Passage[]): Promise<string[]> {
  const { name, version, type } = manifest;
  const dependencies = await pinnedDependencies();
  await rm(outdir, { recursive: true, force: true });

  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: { main: 'server/src/main.ts', operator: 'server/src/operator/main.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });
  await cp(join(ROOT, 'server/src/db/migrations'), join(outdir, 'migrations'), { recursive: true });
  await writeFile(join(outdir, 'catalogue.json'), JSON.stringify(catalogue));
  await writeFile(
    join(outdir, 'package.json'),
    JSON.stringify({ name, version, private: true, type, dependencies }, null, 2),
  );

  return [...new Set(Object.values(metafile.outputs).flatMap(({ inputs }) => Object.keys(inputs)))];
}
