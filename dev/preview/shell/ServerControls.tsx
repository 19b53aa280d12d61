import { useEffect, useState } from 'react';
import type { PreviewPhone } from '../phone/createPreviewPhone';
import { SelectControl } from './SelectControl';

const MAIL_POLL_INTERVAL_MS = 1000;
const API_MODE_DESCRIPTIONS = {
  server: 'Using the development server on PostgreSQL.',
  fake: 'Using the in-memory fake API.',
  serverUnreachable:
    'The development server is not answering (check DATABASE_URL). Using the in-memory fake API.',
};

interface Props {
  phone: PreviewPhone;
}

function useLatestSignInCode({ apiMode, fakes }: PreviewPhone): string | undefined {
  const [serverCode, setServerCode] = useState<string>();

  useEffect(() => {
    if (apiMode !== 'server') {
      return undefined;
    }
    const timer = setInterval(async () => {
      const response = await fetch(`${fakes.apiUrl}/dev/mail`);
      const messages: { code?: string }[] = await response.json();
      setServerCode(messages.find(message => message.code)?.code);
    }, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiMode, fakes.apiUrl]);

  return apiMode === 'server' ? serverCode : fakes.api.backend.state.sentCodes[0]?.code;
}

export function ServerControls({ phone }: Props) {
  const { api, links, shareSheet } = phone.fakes;
  const signInCode = useLatestSignInCode(phone);
  const sharedUrl = shareSheet.sharedLinks.at(-1)?.url;
  const secondPhoneQuery = new URLSearchParams({
    phone: 'second',
    ...(sharedUrl && { link: sharedUrl }),
  });

  return (
    <section>
      <h2>Server</h2>
      <p>{API_MODE_DESCRIPTIONS[phone.apiMode]}</p>
      <SelectControl
        label="Photo analysis"
        options={['items', 'noFood', 'failure']}
        value={api.analysis.outcome}
        onChange={outcome => Object.assign(api.analysis, { outcome })}
      />
      <label>
        Latest sign-in code <output>{signInCode ?? 'none'}</output>
      </label>
      {sharedUrl && <p>Shared: {sharedUrl}</p>}
      <form className="buttons" action={form => links.receiveUrl(String(form.get('url')))}>
        <input name="url" aria-label="Invite link" placeholder="Invite link" required />
        <button>Open link</button>
      </form>
      <a href={`?${secondPhoneQuery}`} target="_blank">
        Open a second user{sharedUrl && ' with the shared link'}
      </a>
    </section>
  );
}
