import type { Phone } from './phone';

/** Options for `openPhone`. */
export const NOTIFIED = { permissions: ['notifications'], serviceWorkers: 'allow' as const };

async function inWorker(phone: Phone, script: string): Promise<any> {
  const context = phone.page.context();
  const worker = context.serviceWorkers().at(-1) ?? (await context.waitForEvent('serviceworker'));
  return worker.evaluate(script);
}

/** The browser's own list of notifications. */
export const listedIn = (phone: Phone) =>
  inWorker(
    phone,
    `registration.getNotifications().then((all) =>
      all.map(({ tag, title, body, actions }) => ({ tag, title, body, actions: actions.map(({ title }) => title) })))`,
  );

/** Gives the service worker the event that a tap or an action would, and returns the notification's data. */
export const respondTo = (phone: Phone, tag: string, { action = '', reply = '', times = 1 } = {}) =>
  inWorker(
    phone,
    `registration.getNotifications({ tag: ${JSON.stringify(tag)} }).then(([notification]) => {
      for (let count = 0; count < ${times}; count++) {
        const event = new NotificationEvent('notificationclick', { notification, ...${JSON.stringify({ action, reply })} });
        // Only the browser's own events may extend the worker's life, or focus a window.
        event.waitUntil = (work) => work.catch(() => {});
        dispatchEvent(event);
      }
      return notification.data;
    })`,
  );
