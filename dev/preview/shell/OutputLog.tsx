import { format } from 'date-fns/format';
import type { PreviewPhone } from '../phone/createPreviewPhone';

const MAX_NOTIFICATION_COUNT = 5;

interface Props {
  phone: PreviewPhone;
}

export function OutputLog({ phone }: Props) {
  const { links, notifier, widgetWriter } = phone.fakes;
  const notifications = notifier
    .getDeliveredNotifications()
    .slice(-MAX_NOTIFICATION_COUNT)
    .reverse();
  const openedUrl = links.openedUrls.at(-1);

  return (
    <section>
      <h2>Delivered notifications</h2>
      {notifications.length === 0 && <p>None yet.</p>}
      {notifications.map(({ id, dueAtMs, title, body, target }) => (
        <button
          key={`${id}-${dueAtMs}`}
          className="notification"
          onClick={() => notifier.pressNotification(target)}
        >
          <strong>
            {title} · {format(dueAtMs, 'EEE HH:mm')}
          </strong>
          {body}
        </button>
      ))}
      {openedUrl && (
        <a href={openedUrl} target="_blank">
          The app opened {openedUrl}
        </a>
      )}
      {links.systemSettingsOpenCount > 0 && (
        <p>The app opened system Settings. Change permissions above.</p>
      )}
      <h2>Widget snapshot</h2>
      <pre>{JSON.stringify(widgetWriter.snapshot, null, 2)}</pre>
    </section>
  );
}
