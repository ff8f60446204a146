import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT = `console.log(require('@babel/core').transformFileSync('src/native/apiUrl.ts').code)`;

/** Runs in its own process, because Jest would inline the variable in the Babel config itself. */
function compileApiUrl(babelEnvironment: string, apiUrl: string) {
  return spawnSync(process.execPath, ['--eval', SCRIPT], {
    cwd: path.join(__dirname, '../..'),
    env: { BABEL_ENV: babelEnvironment, TENMOONS_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

it.each(['', 'http://photos.example.com'])('refuses a release bundle with address %j', (apiUrl) => {
  expect(compileApiUrl('production', apiUrl).stderr).toContain(`but it is "${apiUrl}"`);
});

it.each([
  ['production', 'https://photos.example.com'],
  ['development', 'http://192.168.1.20:8000'],
])('inlines the address in a %s bundle', (babelEnvironment, apiUrl) => {
  expect(compileApiUrl(babelEnvironment, apiUrl).stdout).toContain(apiUrl);
});
