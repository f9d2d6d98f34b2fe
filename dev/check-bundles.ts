// Exports the iOS and Android production bundles, and fails if either contains a stand-in.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

execSync('npm run export -- --source-maps', { stdio: 'inherit' });

for (const platform of ['ios', 'android']) {
  const [sourceMapPath] = globSync(`dist/_expo/static/js/${platform}/*.map`);
  assert(sourceMapPath, `The ${platform} export has no source map`);
  const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  // Also proves that the paths have the form that the next assertion matches.
  assert(sources.includes('/src/native/vpn.ts'), `The ${platform} bundle lacks the VPN adapter`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\/|^\/src\/.*\.test\./.test(source)),
    [],
  );
}
