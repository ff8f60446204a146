import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLLECTION_NAMES } from './collections';
import { parseCollection } from './storageFormat';

const VERSION_1_DIRECTORY = path.join(__dirname, '../../../test/fixtures/storage/v1');

test.each(COLLECTION_NAMES)('the version 1 sample of %s opens whole', (name) => {
  const text = readFileSync(path.join(VERSION_1_DIRECTORY, `${name}.json`), 'utf8');

  expect(parseCollection(name, text)).toEqual(JSON.parse(text).data);
});
