import { html, type Html } from './html';

interface Page {
  title: string;
  /** Shown in link previews. */
  description: string;
  content: Html;
}

interface Notice {
  icon: 'search' | 'check' | 'clock';
  title: string;
  description: string;
}

export function renderPage({ title, description, content }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title} · Stepmint</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Stepmint" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="/assets/styles.css" />
      </head>
      <body>
        <header><img src="/assets/logo.svg" alt="" width="36" height="36" />Stepmint</header>
        <main>${content}</main>
        <footer>
          <a href="/privacy">Privacy</a>
          <a href="/terms">Terms</a>
          <a href="/delete-account">Delete account</a>
        </footer>
      </body>
    </html>`.markup;
}

export function renderIcon(name: Notice['icon'] | 'trophy'): Html {
  return html`<span class="icon icon-${name}">
    <svg aria-hidden="true"><use href="/assets/icons.svg#${name}" /></svg>
  </span>`;
}

export function renderNoticePage({ icon, title, description }: Notice): string {
  const content = html`<section class="notice">
    ${renderIcon(icon)}
    <h1>${title}</h1>
    <p>${description}</p>
  </section>`;
  return renderPage({ title, description, content });
}
