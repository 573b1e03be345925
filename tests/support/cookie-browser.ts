/** As much of a browser as redirects need: it keeps cookies, and follows no redirect by itself. */
export class CookieBrowser {
  private readonly cookies = new Map<string, string>();
  /** Every address that it has been sent to. */
  readonly history: string[] = [];

  async fetch(url: string, init: RequestInit = {}) {
    const cookie = [...this.cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(url, { ...init, headers: { ...init.headers, cookie }, redirect: 'manual' });
    for (const line of response.headers.getSetCookie()) {
      const [, name, value] = /^([^=]+)=([^;]*)/.exec(line);
      this.cookies.set(name, value);
    }
    return response;
  }

  /** Follows redirects up to the first address that `isEnd` accepts, and gives that without opening it. */
  async follow(url: string, isEnd: RegExp): Promise<string> {
    const response = await this.fetch(url);
    const location = response.headers.get('location');
    if (!location) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
    const next = new URL(location, url).href;
    this.history.push(next);
    return isEnd.test(next) ? next : this.follow(next, isEnd);
  }
}
