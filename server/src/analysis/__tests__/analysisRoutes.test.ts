import { Buffer } from 'node:buffer';
import { TEST_RECEIPT } from '../../../../dev/fakes/testReceipt';
import { JPEG_BASE64, startTestApp } from '../../test-utils/startTestApp';

const FORGED_RECEIPT = { store: 'google', purchaseToken: 'forged' };

function analyseMeal(app, body = {}) {
  return app.api.post('/v1/analyse-meal').send({ jpegBase64: JPEG_BASE64, ...body });
}

function analyseExercise(app, receipt) {
  return app.api.post('/v1/analyse-exercise').send({ jpegBase64: JPEG_BASE64, receipt });
}

describe('meal analysis', () => {
  it('returns the items without sign-in', async () => {
    const { body } = await analyseMeal(await startTestApp());

    expect(body.items.map(item => item.kcal)).toEqual([309, 234, 32]);
  });

  it('ignores the bearer token', async () => {
    const response = await analyseMeal(await startTestApp()).auth('revoked', { type: 'bearer' });

    expect(response.status).toBe(200);
  });

  it('returns no items for a photo without food', async () => {
    const app = await startTestApp();
    app.generateText.mockResolvedValue('{"items": []}');

    expect((await analyseMeal(app)).body).toEqual({ items: [] });
  });

  it('answers an invalid model reply with 502', async () => {
    const app = await startTestApp();
    app.generateText.mockResolvedValue('{"items": [{"name": "Soup"}]}');

    expect((await analyseMeal(app)).status).toBe(502);
  });

  it('refuses a PNG', async () => {
    const { body } = await analyseMeal(await startTestApp(), { jpegBase64: 'iVBORw0KGgo=' });

    expect(body.error.message).toBe('jpegBase64: must be a JPEG image');
  });

  it.each(['/9j/4A Q', '/9j/4A=Q', '/9j/4==='])(
    'refuses the invalid base64 %p',
    async jpegBase64 => {
      const { body } = await analyseMeal(await startTestApp(), { jpegBase64 });

      expect(body.error.message).toBe('jpegBase64: must be base64');
    },
  );

  it.each([
    [5_242_880, 200],
    [5_242_881, 413],
    [6_000_000, 413],
  ])('answers a JPEG of %i bytes with %i', async (byteCount, expectedStatus) => {
    const jpegBase64 = Buffer.alloc(byteCount, 'ffd8ff', 'hex').toString('base64');

    const response = await analyseMeal(await startTestApp(), { jpegBase64 });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['freeAnalysesPerIp', 'freeAnalysesInTotal'])('enforces %s', async limitName => {
    const app = await startTestApp({ maxCounts: { [limitName]: 1 } });
    await analyseMeal(app).expect(200);

    expect((await analyseMeal(app)).status).toBe(429);
  });

  it.each([
    ['valid', 200, TEST_RECEIPT],
    ['forged', 429, FORGED_RECEIPT],
  ])(
    'past the free limits answers a %s receipt with %i',
    async (_name, expectedStatus, receipt) => {
      const app = await startTestApp({
        maxCounts: { freeAnalysesPerIp: 1, freeAnalysesInTotal: 1 },
      });
      await analyseMeal(app);

      expect((await analyseMeal(app, { receipt })).status).toBe(expectedStatus);
    },
  );
});

describe('exercise analysis', () => {
  it('returns the type and duration for a valid receipt', async () => {
    const { body } = await analyseExercise(await startTestApp(), TEST_RECEIPT);

    expect(body).toEqual({ exercise: { type: 'run', durationMin: 32 } });
  });

  it.each([null, FORGED_RECEIPT])('refuses the receipt %j', async receipt => {
    const { body } = await analyseExercise(await startTestApp(), receipt);

    expect(body.error.code).toBe('premium_required');
  });

  it("shares the subscription's limit with meal analysis", async () => {
    const app = await startTestApp({ maxCounts: { modelRequestsPerSubscription: 1 } });
    await analyseMeal(app, { receipt: TEST_RECEIPT });

    expect((await analyseExercise(app, TEST_RECEIPT)).status).toBe(429);
  });
});
