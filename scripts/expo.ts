// Usage: tsx scripts/expo.ts <project directory> <expo arguments...>
import { availableParallelism } from 'node:os';
import { runExpo } from './expo/runExpo';
import { finalizeWebExport } from './expo/webExport';

const [projectDirectory = 'mobile', ...expoArguments] = process.argv.slice(2);
// Metro's default leaves half of a two-core machine idle.
await runExpo(projectDirectory, [
  ...expoArguments,
  '--max-workers',
  String(availableParallelism()),
]);
if (expoArguments[0] === 'export') await finalizeWebExport(`${projectDirectory}/dist`);
