import { JPEG_BASE64, startTestApp } from '../../test-utils/startTestApp';

/** Returns the response to the second of two requests, under a limit of one per IP address. */
async function sendTwoRequests(trustedProxyCount, firstForwardedFor, secondForwardedFor) {
  const app = await startTestApp({
    maxCounts: { freeAnalysesPerIp: 1 },
    config: { trustedProxyCount },
  });
  const sendRequest = forwardedFor =>
    app.api
      .post('/v1/analyse-meal')
      .set('X-Forwarded-For', forwardedFor)
      .send({ jpegBase64: JPEG_BASE64 });

  await sendRequest(firstForwardedFor);
  return sendRequest(secondForwardedFor);
}

it.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
  ['2001:db8:0:100::1', '2001:db8:0:1ff::2', 429],
  ['2001:db8:0:100::1', '2001:db8:0:200::1', 200],
])('behind one proxy, after %s answers %s with %i', async (first, second, expectedStatus) => {
  expect((await sendTwoRequests(1, first, second)).status).toBe(expectedStatus);
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  expect((await sendTwoRequests(0, '192.0.2.1', '192.0.2.2')).status).toBe(429);
});

it('says when to retry', async () => {
  const response = await sendTwoRequests(1, '192.0.2.1', '192.0.2.1');

  expect(Math.round(response.headers['retry-after'] / 3600)).toBe(24);
});
