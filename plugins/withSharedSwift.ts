import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** An extension cannot link the module's pod, so each compiles a copy of the Swift that they share. */
const withSharedSwift: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const source = join(mod.modRequest.projectRoot, 'modules/screen-time/ios/Shared');
      const targets = join(mod.modRequest.projectRoot, 'targets');
      for (const target of readdirSync(targets, { withFileTypes: true })) {
        if (!target.isDirectory()) continue;
        const copy = join(targets, target.name, 'Shared');
        rmSync(copy, { recursive: true, force: true });
        cpSync(source, copy, { recursive: true });
      }
      return mod;
    },
  ]);

export default withSharedSwift;
