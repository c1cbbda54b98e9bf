/** Prints the size of each exported bundle, and fails if it contains a non-production module. */
const assert = require('node:assert');
const { readFileSync, statSync } = require('node:fs');

const readJson = (file) => JSON.parse(readFileSync(`dist/${file}`, 'utf8'));

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const sources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  assert(sources.includes('/index.js'), `The ${platform} source map does not list /index.js`);
  assert.deepStrictEqual(
    sources.filter((source) => /^\/(bench|dev|scripts|test)\//.test(source)),
    [],
  );
  const sizeMb = (statSync(`dist/${bundle}`).size / 2 ** 20).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB, ${sources.length} project modules, none from dev/ or test/`,
  );
}
