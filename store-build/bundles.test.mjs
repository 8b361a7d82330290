import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

const MAX_BYTECODE_BYTES = 9_000_000;

function findBundleFile(platform, extension) {
  const directory = `build/store/_expo/static/js/${platform}`;
  return path.join(
    directory,
    readdirSync(directory).find((file) => file.endsWith(extension)),
  );
}

for (const platform of ['ios', 'android']) {
  describe(`${platform} store bundle`, () => {
    const { sources } = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8'));
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));

    it('holds the app', () => {
      assert.ok(projectSources.some((source) => source.endsWith('src/App.tsx')));
    });

    it('holds no file from dev/ or test/', () => {
      assert.deepEqual(
        projectSources.filter((source) => /(^|\/)(dev|test)\//.test(source)),
        [],
      );
    });

    it(`has at most ${MAX_BYTECODE_BYTES} bytes of Hermes bytecode`, (context) => {
      const { size } = statSync(findBundleFile(platform, '.hbc'));
      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BYTECODE_BYTES, `bytecode size is ${size} bytes`);
    });
  });
}
