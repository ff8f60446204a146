import path from 'node:path';

import { transformFileSync } from '@babel/core';

function compileApiUrl(envName: string, apiUrl: string) {
  jest.replaceProperty(process, 'env', { ...process.env, TENMOONS_API_URL: apiUrl });
  const cwd = path.join(__dirname, '../..');
  return transformFileSync(path.join(__dirname, 'apiUrl.ts'), { cwd, envName })!.code;
}

afterEach(() => jest.restoreAllMocks());

it.each(['', 'http://photos.example.com'])('refuses a release bundle with address %j', (apiUrl) => {
  expect(() => compileApiUrl('production', apiUrl)).toThrow('https:// TENMOONS_API_URL');
});

it.each([
  ['production', 'https://photos.example.com'],
  ['development', 'http://192.168.1.20:8000'],
])('inlines the address in a %s bundle', (envName, apiUrl) => {
  expect(compileApiUrl(envName, apiUrl)).toContain(apiUrl);
});
