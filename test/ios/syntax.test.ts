import { expect, it } from 'vitest';
import { faultyLines, parseSwift, readSource, swiftFiles } from './swift';

const files = swiftFiles();

it('finds the Swift of the modules and of the extensions', () => {
  expect(files).toContain('modules/screen-time/ios/Shared/LockPlan.swift');
  expect(files).toContain('targets/monitor/DeviceActivityMonitorExtension.swift');
});

it.each(['func open() {', 'let minutes = = 5', 'shield(apps, sites'])(
  'would catch `%s`',
  (source) => {
    expect(faultyLines(parseSwift(source))).not.toEqual([]);
  },
);

it.each(files)('%s parses', (file) => {
  expect(faultyLines(parseSwift(readSource(file)))).toEqual([]);
});

it('never shields or hides all apps, which would take Messages with them', () => {
  expect(files.filter((file) => /\.all\(|blockedApplications/.test(readSource(file)))).toEqual([]);
});
