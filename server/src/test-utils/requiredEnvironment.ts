export const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/stepmint',
  HASH_SECRET: 'a'.repeat(32),
  TRUSTED_PROXY_COUNT: '0',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'hello@stepmint.example',
  SUPPORT_EMAIL: 'support@stepmint.example',
  MODEL_BASE_URL: 'http://model.invalid/v1',
  MODEL_NAME: 'vision-model',
};
