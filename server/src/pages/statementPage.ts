import type { StatementSection } from '../../../contract/privacy';
import { html, type Html } from './html';
import { renderPage } from './layout';

interface Statement {
  title: string;
  description: string;
  sections: StatementSection[];
  supportEmail: string;
}

function renderSection({ title, paragraphs }: StatementSection): Html {
  return html`<section class="card">
    <h2>${title}</h2>
    ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
  </section>`;
}

export function renderStatementPage({
  title,
  description,
  sections,
  supportEmail,
}: Statement): string {
  const content = html`<h1>${title}</h1>
    <p class="lead">${description}</p>
    ${sections.map(renderSection)}
    <section class="card">
      <h2>Questions</h2>
      <p>
        Write to <a href="mailto:${supportEmail}">${supportEmail}</a>, or use Contact support in the
        app’s Settings.
      </p>
    </section>`;
  return renderPage({ title, description, content });
}
