import { SIGN_IN_CODE_LENGTH } from '../../../contract/account';
import { html, type Html } from './html';
import { renderPage } from './layout';

interface Field {
  name: string;
  label: string;
  attributes: Html;
  errorText?: string;
}

function renderField({ name, label, attributes, errorText }: Field): Html {
  return html`<label class="label" for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      required
      ${attributes}
      ${errorText && html`aria-invalid="true" aria-describedby="error"`}
    />
    ${errorText && html`<p id="error" class="error" role="alert">${errorText}</p>`}`;
}

function renderDeletionPage(form: Html): string {
  const title = 'Delete your account';
  const description = 'Remove your challenge account from our server. You don’t need the app.';
  const content = html`<h1>${title}</h1>
    <p class="lead">${description}</p>
    ${form}
    <section class="card">
      <h2>What is deleted</h2>
      <p>
        Your email address, your display name and your steps in every challenge, straight away and
        for good. A challenge that you own passes to whoever joined first.
      </p>
    </section>
    <section class="card">
      <h2>What stays</h2>
      <p>The records on your phone. To remove those too, use Delete all data in Settings.</p>
      <p>Premium, if you have it. Cancel it in your App Store or Google Play account.</p>
    </section>`;
  return renderPage({ title, description, content });
}

export function renderEmailPage(email = '', errorText?: string): string {
  const attributes = html`type="email" autocomplete="email" value="${email}"`;
  return renderDeletionPage(
    html`<form class="card" method="post" action="/delete-account">
      <h2>Confirm that it’s you</h2>
      <p>We’ll send a code to the address that you sign in with.</p>
      ${renderField({ name: 'email', label: 'Email address', attributes, errorText })}
      <button class="button button-primary">Send code</button>
    </form>`,
  );
}

export function renderCodePage(email: string, errorText?: string): string {
  const label = `${SIGN_IN_CODE_LENGTH}-digit code`;
  const attributes = html`inputmode="numeric" autocomplete="one-time-code" autofocus`;
  return renderDeletionPage(
    html`<form class="card" method="post" action="/delete-account">
      <h2>Check your email</h2>
      <p>We sent a code to <strong>${email}</strong>.</p>
      <input type="hidden" name="email" value="${email}" />
      ${renderField({ name: 'code', label, attributes, errorText })}
      <button class="button button-destructive">Delete my account</button>
      <a class="button" href="/delete-account">Start again</a>
    </form>`,
  );
}
