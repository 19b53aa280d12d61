import { MAX_PARTICIPANT_COUNT, type Invite } from '../../../contract/challenges';
import { APP_ID } from '../constants';
import { html } from './html';
import { renderIcon, renderPage } from './layout';

const PLAY_STORE_URL = `https://play.google.com/store/apps/details?id=${APP_ID}`;

// `Date.parse` reads YYYY-MM-DD as UTC, so formatting in UTC gives the same date back.
const dateFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

export function renderInvitePage(invite: Invite, inviteCode: string, appStoreUrl?: string): string {
  const { name, ownerName, participantCount, startDate, endDate } = invite;
  const dates = dateFormat.formatRange(Date.parse(startDate), Date.parse(endDate));
  const isFull = participantCount >= MAX_PARTICIPANT_COUNT;

  return renderPage({
    title: name,
    description: `Join ${ownerName} in a step challenge, ${dates}.`,
    content: html`<div class="invite">
      <section class="hero">
        ${renderIcon('trophy')}
        <p class="label">You’re invited</p>
        <h1>${name}</h1>
        <p>Join <strong>${ownerName}</strong> in a step challenge. Most steps wins.</p>
        <ul class="chips">
          <li>${dates}</li>
          <li>${isFull ? 'Full · ' : ''}${participantCount} joined</li>
        </ul>
      </section>
      <a class="button button-primary" href="stepmint://join/${inviteCode}">Open in Stepmint</a>
      <section class="card">
        <h2>New to Stepmint?</h2>
        <p>Get the app, open Challenges and enter this invite code.</p>
        <code class="invite-code">${inviteCode}</code>
        <div class="button-row">
          ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">App Store</a>`}
          <a class="button" href="${PLAY_STORE_URL}">Google Play</a>
        </div>
      </section>
    </div>`,
  });
}
