import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const readSource = (path: string) => readFileSync(join(ROOT, path), 'utf8');

export const parseSwift = (source: string) => parse('swift', source).root();

/** Every Swift file but those of dependencies and of the generated Xcode project. */
export const swiftFiles = (folder = ''): string[] =>
  readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (path === 'ios' || entry.name === 'node_modules' || entry.name.startsWith('.')) return [];
    if (entry.isDirectory()) return swiftFiles(path);
    return path.endsWith('.swift') ? [path] : [];
  });

/** The lines with a syntax error. The parser shows a missing token as an empty leaf. */
export const faultyLines = (node: SgNode): number[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);

export const nodesOf = (node: SgNode, kind: string) => node.findAll({ rule: { kind } });

export const nameOf = (node: SgNode) => node.field('name')?.text();
