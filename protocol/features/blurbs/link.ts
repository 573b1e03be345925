// The text is in the fragment, which a browser sends to no server.
const LINK = /^(?:https?:\/\/[^/#]+\/?#blurb=|eme:\/\/blurb\/?#)(.+)$/s;

/** The text of a sister app's link, `/#blurb=TEXT` or `eme://blurb#TEXT`. */
export function textInBlurbLink(url: string | null): string | undefined {
  const encoded = LINK.exec(url ?? '')?.[1];
  // A percent sign that starts no character stays as it was written.
  return encoded?.replace(/(?:%[0-9a-f]{2})+/gi, (run) => {
    try {
      return decodeURIComponent(run);
    } catch {
      return run;
    }
  });
}
