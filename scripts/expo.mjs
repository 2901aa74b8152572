// Runs the Expo CLI with no account, version look-ups or telemetry.
import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = process.argv.slice(2);

// The Hermes compiler ships for x86-64 only on Linux.
if (
  args[0] === 'export' &&
  `${process.platform}${process.arch}` === 'linuxarm64'
) {
  args.push('--no-bytecode');
}

const {status} = spawnSync(process.execPath, [cli, ...args], {
  stdio: 'inherit',
  env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env},
});
process.exit(status ?? 1);
