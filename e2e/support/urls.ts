/** Not the ports of `npm run dev`, so that both can run at once. */
const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);

export const PREVIEW_URL = new URL(`http://127.0.0.1:${PREVIEW_PORT}`);
export const API_URL = new URL(`http://127.0.0.1:${PREVIEW_PORT + 1}`);
