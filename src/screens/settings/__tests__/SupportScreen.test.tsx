import { screen } from '@testing-library/react-native';
import { supportRequestSchema } from '../../../../contract/schemas/support';
import { TEST_RECEIPT } from '../../../../dev/fakes/testReceipt';
import {
  enterText,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../test-utils/renderApp';

const MESSAGE = 'My widget is empty.\nCan you help?';

async function openSupport() {
  await pressButton('Settings');
  await pressButton('Contact support');
}

async function fillForm({ address = ' Alex@Example.com ', message = MESSAGE } = {}) {
  const dependencies = await renderApp();
  await openSupport();
  await enterText('Your email', address);
  await enterText('Message', message);
  return dependencies;
}

it("sends a free user's request without a receipt", async () => {
  const { api } = await fillForm();

  await pressButton('Send message');

  expect(api.support.requests[0].body).toEqual({
    replyAddress: 'alex@example.com',
    message: MESSAGE,
    receipt: null,
  });
});

it("sends a subscriber's receipt in a request that the server accepts", async () => {
  const { api, billing } = await fillForm({ message: 'a'.repeat(4000) });
  await runAndSettle(() => billing.setActivePlan('yearly'));

  await pressButton('Send message');

  expect(supportRequestSchema.parse(api.support.requests[0].body).receipt).toEqual(TEST_RECEIPT);
});

it('labels the form as priority for a subscriber', async () => {
  const { billing } = await fillForm();

  await runAndSettle(() => billing.setActivePlan('yearly'));

  expect(screen.getByText('Priority support')).toBeOnTheScreen();
});

it('confirms where the reply will go', async () => {
  await fillForm();

  await pressButton('Send message');

  expect(screen.getByText("Thank you. We'll reply to alex@example.com.")).toBeOnTheScreen();
});

it.each([
  ['an address with a line break', { address: 'a@example.com\nb@example.com' }, /^Enter one email/],
  ['a blank message', { message: ' \n ' }, 'Write a message first.'],
  ['a message over the limit', { message: 'a'.repeat(4001) }, /It has 4,001\.$/],
])('refuses %s', async (_, fields, expectedError) => {
  await fillForm(fields);

  await pressButton('Send message');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('says when the request failed', async () => {
  const { api } = await fillForm();
  api.support.failureCode = 'service_unavailable';

  await pressButton('Send message');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't send your message/);
});

it.each([
  ['keeps the draft of a failed request', 'network', MESSAGE],
  ['keeps no draft of a sent request', null, ''],
])('%s after a restart', async (_, failureCode, expectedMessage) => {
  const dependencies = await fillForm();
  dependencies.api.support.failureCode = failureCode;
  await pressButton('Send message');

  await restartApp(dependencies);
  await openSupport();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedMessage);
});
