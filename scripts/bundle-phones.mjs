// Release bundles catch the imports and syntax that only a browser accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC[process.platform],
);
const run = (program, args) => execFileSync(program, args, {stdio: 'inherit'});

mkdirSync('build', {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundle = join('build', `${platform}.js`);
  const bytecode = join('build', `${platform}.hbc`);
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
  ]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}
