import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** A token that the parser had to insert is a named leaf of length 0. */
function listErrorLines(node) {
  const { start, end } = node.range();
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.isNamed() && start.index === end.index);
  return isInvalid ? [start.line + 1] : node.children().flatMap(listErrorLines);
}

it('reports the line of a syntax error', () => {
  assert.notDeepEqual(listErrorLines(parse('swift', 'func broken( {').root()), []);
});

const sourceFiles = execFileSync('git', ['ls-files', '*.swift', '*.kt'], { encoding: 'utf8' })
  .trim()
  .split('\n');

for (const file of sourceFiles) {
  it(`parses ${file}`, () => {
    const root = parse(file.endsWith('.swift') ? 'swift' : 'kotlin', readFileSync(file, 'utf8')).root();
    assert.deepEqual(listErrorLines(root), []);
  });
}
