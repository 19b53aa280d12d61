import { fireEvent, screen } from '@testing-library/react-native';
import { blockWrites } from '../../../test-utils/blockWrites';
import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../test-utils/renderApp';
import { seedSteps } from '../../../test-utils/seedSteps';

const QUESTION = 'Is walking enough?';
const REPLY = 'Yes, every day counts.';
const CONSENT_SWITCH = 'Share your 14-day summary';

async function openCoach(coachSettings = {}) {
  const dependencies = await renderApp();
  Object.assign(dependencies.api.coach, { replyText: 'Yes, **every day** counts.' }, coachSettings);
  await runAndSettle(() => dependencies.billing.setActivePlan('yearly'));
  await pressButton('Coach');
  return dependencies;
}

async function askQuestion() {
  await enterText('Ask your coach', QUESTION);
  await pressButton('Send');
}

async function giveConsent() {
  await pressElement('switch', CONSENT_SWITCH);
  await pressButton('Share summary');
}

describe('asking', () => {
  it('shows the marked phrase of a reply in bold', async () => {
    await openCoach();

    await askQuestion();

    expect(await screen.findByText('every day')).toHaveStyle({ fontWeight: '700' });
  });

  it('sends a suggested prompt', async () => {
    const { api } = await openCoach();

    await pressButton('How can I walk more?');

    expect(api.coach.requests[0].body.messages).toEqual([
      { role: 'user', text: 'How can I walk more?' },
    ]);
  });

  it.each(['Send', 'How can I walk more?'])(
    'sends one question for two presses on "%s"',
    async name => {
      const { api } = await openCoach();
      await enterText('Ask your coach', QUESTION);
      const button = screen.getByRole('button', { name });

      await runAndSettle(() => {
        fireEvent.press(button);
        fireEvent.press(button);
      });

      expect(api.coach.requests).toHaveLength(1);
    },
  );

  it('refuses a question over the length limit', async () => {
    await openCoach();

    await enterText('Ask your coach', 'a'.repeat(1001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('still waits for the reply after the screen is reopened', async () => {
    await openCoach({ delayMs: 5000 });
    await askQuestion();

    await pressButton('Back');
    await pressButton('Coach');

    expect(screen.getByRole('progressbar', { name: 'Your coach is typing' })).toBeOnTheScreen();
  });

  it('cannot send while offline', async () => {
    const { networkStatus } = await openCoach();
    await enterText('Ask your coach', QUESTION);

    await runAndSettle(() => networkStatus.setOnline(false));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a question that could not be stored in the field', async () => {
    const { database } = await openCoach();
    await blockWrites(database);

    await askQuestion();

    expect(screen.getByLabelText('Ask your coach')).toHaveDisplayValue(QUESTION);
  });
});

describe('Retry', () => {
  it('resends the question without duplicating it', async () => {
    const { api } = await openCoach({ failureCode: 'model_failed' });
    await askQuestion();

    await pressButton('Retry');

    expect(api.coach.requests[1].body.messages).toEqual([{ role: 'user', text: QUESTION }]);
  });

  it('gets a reply after a restart', async () => {
    const dependencies = await openCoach({ failureCode: 'timeout' });
    await askQuestion();
    dependencies.api.coach.failureCode = null;
    await restartApp(dependencies);
    await pressButton('Coach');

    await pressButton('Retry');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });
});

describe('consent', () => {
  it('shows the summary before the user agrees', async () => {
    const dependencies = await openCoach();
    await seedSteps(dependencies, { '2027-01-07': 9120 });

    await pressElement('switch', CONSENT_SWITCH);

    expect(await screen.findByRole('row', { name: 'Jan 7' })).toHaveTextContent(/9,120/);
  });

  it('attaches the summary once it is given', async () => {
    const { api } = await openCoach();
    await giveConsent();

    await askQuestion();

    expect(api.coach.requests[0].body.summary.stepGoal).toBe(8000);
  });

  it('attaches no summary once it is withdrawn', async () => {
    const { api } = await openCoach();
    await giveConsent();
    await pressElement('switch', CONSENT_SWITCH);

    await askQuestion();

    expect(api.coach.requests[0].body).not.toHaveProperty('summary');
  });
});

describe('history', () => {
  it('reports only the chosen reply', async () => {
    const { api } = await openCoach({ replyText: 'Skip dinner.' });
    await askQuestion();

    await pressButton('Report this reply');
    await pressButton('Send report');

    expect(api.coach.requests[1]).toEqual({ name: 'reportReply', body: { text: 'Skip dinner.' } });
  });

  it('stays empty when a reply arrives after Clear', async () => {
    const { clock } = await openCoach({ delayMs: 5000 });
    await askQuestion();
    await pressButton('Clear chat');
    await pressButton('Delete messages');

    await runAndSettle(() => clock.advanceBy(5000));

    expect(screen.getByText('How can I help?')).toBeOnTheScreen();
  });
});

describe('a lapse', () => {
  it('locks the open chat when the app resumes', async () => {
    const { appLifecycle, billing } = await openCoach();
    billing.state.activePlan = null;

    await runAndSettle(() => appLifecycle.setForeground(true));

    expect(screen.getByText('Your Premium has ended')).toBeOnTheScreen();
  });

  it('locks the open chat when the server refuses the receipt', async () => {
    const { billing } = await openCoach({ failureCode: 'premium_required' });
    billing.state.activePlan = null;

    await askQuestion();

    expect(await screen.findByText('Your Premium has ended')).toBeOnTheScreen();
  });

  it('keeps the chat for the next subscription', async () => {
    const { billing } = await openCoach();
    await askQuestion();
    await runAndSettle(() => billing.setActivePlan(null));

    await pressButton('See plans');
    await pressButton('Subscribe for $29.99 a year');

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });
});
