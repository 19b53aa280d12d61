import { TEST_RECEIPT } from '../../../../dev/fakes/testReceipt';
import { startTestApp } from '../../test-utils/startTestApp';

const SUBJECT = 'Support request from maya@example.com';

function sendSupportRequest(app, body) {
  return app.api
    .post('/v1/support-requests')
    .send({ replyAddress: 'maya@example.com', message: 'My widget is empty.', ...body });
}

it('mails the message to the handler with Reply-To', async () => {
  const app = await startTestApp();

  await sendSupportRequest(app);

  expect(app.smtp.mails).toMatchObject([
    {
      to: { text: 'support@stepmint.example' },
      replyTo: { text: 'maya@example.com' },
      text: 'My widget is empty.\n',
    },
  ]);
});

it.each([
  ['a verified receipt', TEST_RECEIPT, { subject: `[Priority] ${SUBJECT}`, priority: 'high' }],
  ['a forged receipt', { store: 'google', purchaseToken: 'forged' }, { subject: SUBJECT }],
  ['no receipt', null, { subject: SUBJECT }],
])('sets the subject and priority header for %s', async (_name, receipt, expected) => {
  const app = await startTestApp();

  await sendSupportRequest(app, { receipt });

  const [{ subject, headers }] = app.smtp.mails;
  expect({ subject, priority: headers.get('priority') }).toEqual(expected);
});

it('still mails the message when the store is unreachable', async () => {
  const verifyReceipt = () => Promise.reject(new Error('Store unreachable'));
  const app = await startTestApp({ receiptVerifier: { verifyReceipt } });

  await sendSupportRequest(app, { receipt: TEST_RECEIPT });

  expect(app.smtp.mails).toMatchObject([{ subject: SUBJECT }]);
});

it('refuses a line break in the reply address', async () => {
  const app = await startTestApp();

  const replyAddress = 'maya@example.com\r\nBcc: other@example.com';
  const response = await sendSupportRequest(app, { replyAddress });

  expect(response.body.error.message).toBe('replyAddress: must be one email address');
});

it('adds no header for a line break in the message', async () => {
  const app = await startTestApp();

  await sendSupportRequest(app, { message: 'Hello\r\nX-Injected: yes\r\n.\r\nQUIT' });

  expect(app.smtp.mails[0].headers.has('x-injected')).toBe(false);
});

it('limits the mails from one IP address', async () => {
  const app = await startTestApp({ maxCounts: { supportMailsPerIp: 1 } });
  await sendSupportRequest(app);

  expect((await sendSupportRequest(app)).status).toBe(429);
});

it('mails a reported coach reply to the handler', async () => {
  const app = await startTestApp();

  await app.api.post('/v1/coach-reports').send({ text: 'Skip dinner.' });

  expect(app.smtp.mails).toMatchObject([
    { to: { text: 'support@stepmint.example' }, text: expect.stringContaining('Skip dinner.') },
  ]);
});
