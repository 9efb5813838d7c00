import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_LOGIN } from '../../dev/server/testLogin';

test(
  'the iOS Hermes bundle holds the app, and nothing from dev/, the server or the scripture packages',
  { timeout: 900_000 },
  async () => {
    const output = mkdtempSync(path.join(tmpdir(), 'lamplit-bundle-'));
    onTestFinished(() => rmSync(output, { recursive: true }));
    await promisify(execFile)(
      'npx',
      ['expo', 'export', '--platform', 'ios', '--source-maps', '--output-dir', output],
      {
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_API_URL: 'https://api.example.com',
        },
      },
    );

    const map = readdirSync(output, { recursive: true }).find((file) => file.endsWith('.hbc.map'));
    const { sources, sourcesContent } = JSON.parse(readFileSync(path.join(output, map), 'utf8'));
    expect(sources).toEqual(
      expect.arrayContaining([
        '/index.tsx',
        '/modules/screen-time/index.ts',
        '/src/services/apiBilling.ts',
      ]),
    );
    expect(
      sources.filter((source) =>
        /^\/(dev|server|content|test|e2e)\/|quran-json|morphhb|shabados/.test(source),
      ),
    ).toEqual([]);
    expect(sourcesContent.some((code) => code?.includes(TEST_LOGIN.password))).toBe(false);
    // Another Metro running in this checkout would leave the bundle without its styles.
    expect(
      sourcesContent[sources.findIndex((source) => source.includes('css-interop/.cache/'))],
    ).toContain('bg-action');
  },
);
