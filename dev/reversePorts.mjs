// Makes localhost on every connected Android device reach the services of `npm run dev`.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

const ports = Object.values(
  JSON.parse(readFileSync(new URL('ports.json', import.meta.url))),
);

const runAdb = (...args) => execFileSync('adb', args, {encoding: 'utf8'});

const serials = runAdb('devices').match(/^.+(?=\tdevice$)/gm);
if (!serials) {
  throw new Error('`adb devices` lists no authorized device');
}
for (const serial of serials) {
  for (const port of ports) {
    runAdb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
  }
  console.log(`Reversed ports ${ports.join(', ')} on ${serial}`);
}
