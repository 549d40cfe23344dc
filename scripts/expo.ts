// Usage: tsx scripts/expo.ts <project directory> <expo arguments...>
import { runExpo } from './expo/runExpo';
import { finalizeWebExport } from './expo/webExport';

const [projectDirectory = 'mobile', ...expoArguments] = process.argv.slice(2);
await runExpo(projectDirectory, expoArguments);
if (expoArguments[0] === 'export') await finalizeWebExport(`${projectDirectory}/dist`);
