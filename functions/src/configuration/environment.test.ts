import { readFileSync } from 'node:fs';

import { readS3Configuration, REQUIRED_PARAMETER_NAMES } from './environment';

const variables = {
  S3_ENDPOINT: 'https://s3.example.test/',
  S3_REGION: 'auto',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret\n',
};

it('drops the final slash of a URL and the final newline of a secret', () => {
  expect(readS3Configuration(variables)).toMatchObject({
    endpoint: 'https://s3.example.test',
    secretAccessKey: 'secret',
  });
});

it('names every missing or empty variable', () => {
  expect(() => readS3Configuration({ ...variables, S3_REGION: undefined, S3_BUCKET: '' })).toThrow(
    'S3_REGION is missing; S3_BUCKET is missing',
  );
});

it('names an invalid variable', () => {
  expect(() => readS3Configuration({ ...variables, S3_ENDPOINT: 'localhost:9000' })).toThrow(
    'S3_ENDPOINT is invalid',
  );
});

it('requires exactly the variables that .env.example lists', () => {
  const exampleNames = readFileSync('functions/.env.example', 'utf8').match(/^\w+(?==)/gm);

  expect(exampleNames).toEqual(REQUIRED_PARAMETER_NAMES);
});
