import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { loadConfig } from '../config';
import { REQUIRED_ENVIRONMENT } from '../test-utils/requiredEnvironment';

it.each(Object.keys(REQUIRED_ENVIRONMENT))('names %s when it is empty', name => {
  expect(() => loadConfig({ ...REQUIRED_ENVIRONMENT, [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://127.0.0.1/stepmint'],
  ['HASH_SECRET', 'short'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['MODEL_BASE_URL', 'localhost:11434'],
  ['APPLE_ROOT_CERTIFICATE_PATH', 'missing.cer'],
  ['GOOGLE_SERVICE_ACCOUNT_PATH', __filename],
])('names %s when it is invalid', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

it('has the defaults that .env.example lists', () => {
  const example = parseEnv(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8'));

  const config = loadConfig({ ...example, ...REQUIRED_ENVIRONMENT });

  expect(config).toEqual(loadConfig(REQUIRED_ENVIRONMENT));
});
