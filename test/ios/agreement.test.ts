import { Lang, parse } from '@ast-grep/napi';
import { buildLockPlan, countTokens } from '@lamplit/core';
import { describe, expect, it } from 'vitest';
import { block, HOUR, iso, planInputs, rewardWindow } from '../../core/src/lock/test/cases';
import { nameOf, nodesOf, parseSwift, readSource, swiftFiles } from './swift';

const swift = parseSwift(swiftFiles('modules/screen-time').map(readSource).join('\n'));
const typescript = parse(
  Lang.TypeScript,
  readSource('modules/screen-time/bridge.ts') + readSource('src/services/screenTime/types.ts'),
).root();

const named = (root, kind, name) => nodesOf(root, kind).find((node) => nameOf(node) === name);
const membersOf = (body, kind) => body.children().filter((node) => node.kind() === kind);
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const stringsIn = (node) => captures(node.text(), /['"](\w+)['"]/g).sort();

const swiftBody = (type) => named(swift, 'class_declaration', type).field('body');
const swiftCases = (type) => membersOf(swiftBody(type), 'enum_entry').map(nameOf);
const swiftFields = (type) =>
  Object.fromEntries(
    membersOf(swiftBody(type), 'property_declaration').map((node) =>
      node.text().replace('let ', '').split(': '),
    ),
  );

const PRIMITIVES = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Int: Number.isInteger,
  Double: Number.isFinite,
};

/** Where JSON does not fit a Swift type, fields that Swift would ignore included. */
function misfits(value, type, path = type) {
  if (value === undefined || type === undefined) return [path];
  if (type.endsWith('?')) return value === null ? [] : misfits(value, type.slice(0, -1), path);
  if (type.startsWith('[')) return value.flatMap((item) => misfits(item, type.slice(1, -1), path));
  if (type in PRIMITIVES) return PRIMITIVES[type](value) ? [] : [path];
  if (typeof value === 'string') return swiftCases(type).includes(value) ? [] : [path];
  const fields = swiftFields(type);
  return Object.keys({ ...fields, ...value }).flatMap((key) =>
    misfits(value[key], fields[key], `${path}.${key}`),
  );
}

describe('Swift and TypeScript agree on', () => {
  const now = Date.parse('2027-01-08T12:00:00.250Z');
  const busy = {
    blocks: [block([1], '21:00', '07:05', { firm: true })],
    window: rewardWindow(now, now + HOUR),
    pausedUntil: iso(now + HOUR),
    allowedTokens: ['app:messages'],
  };

  it.each([
    ['an empty', {}],
    ['a busy', busy],
  ])('the fields and types of %s plan', (_, inputs) => {
    const { wakes, ...plan } = JSON.parse(
      JSON.stringify(buildLockPlan(new Date(now), planInputs(inputs))),
    );
    expect(misfits(plan, 'LockPlan')).toEqual([]);
    expect(misfits(wakes, '[Wake]')).toEqual([]);
    expect(misfits({ ...plan, holdsClock: 1, more: 1 }, 'LockPlan')).toHaveLength(2);
  });

  it("the picker's request", () => {
    const body = named(typescript, 'interface_declaration', 'PickerRequest').field('body');
    const typeOf = (field) => named(body, 'property_signature', field).field('type');
    expect(Object.keys(swiftFields('PickerRequest'))).toEqual(
      membersOf(body, 'property_signature').map(nameOf),
    );
    expect(Object.keys(swiftFields('Texts'))).toEqual(
      nodesOf(typeOf('texts'), 'property_signature').map(nameOf),
    );
    expect(swiftCases('Role').sort()).toEqual(stringsIn(typeOf('role')));
  });

  it("the module's name", () => {
    const [name] = captures(swift.text(), /^\s*Name\("(\w+)"\)/gm);
    expect(readSource('modules/screen-time/index.ts')).toContain(`('${name}')`);
  });

  it("the module's functions and their arguments", () => {
    const signature = (name, parameters) => [name, ...captures(parameters, /(\w+): (?!Promise)/g)];
    const defined = [...swift.text().matchAll(/AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g)];
    const declared = nodesOf(
      named(typescript, 'interface_declaration', 'ScreenTimeBridge'),
      'method_signature',
    );
    expect(declared).not.toEqual([]);
    expect(defined.map(([, name, parameters]) => signature(name, parameters))).toEqual(
      declared.map((node) => signature(nameOf(node), node.field('parameters').text())),
    );
  });

  it.each([
    ['AuthorizationStatus', 'status'],
    ['AccessError', 'accessError'],
    ['MonitoringError', 'monitoringError'],
  ])('the values of %s', (union, swiftFunction) => {
    expect(stringsIn(named(swift, 'function_declaration', swiftFunction))).toEqual(
      stringsIn(named(typescript, 'type_alias_declaration', union)),
    );
  });

  it.each(['encodeTokens', 'decodeTokens'])('the prefixes that %s uses', (call) => {
    const tags = captures(swift.text(), new RegExp(`${call}\\(\\w+, tag: "(.+?)"`, 'g'));
    expect(countTokens(tags)).toEqual({ apps: 1, categories: 1, sites: 1 });
  });
});
