/** Lets a feature act on a change that another part makes, without that part importing it. */
export class Hook<Arguments extends unknown[]> {
  private readonly listeners: ((...args: Arguments) => Promise<void>)[] = [];

  add(listener: (...args: Arguments) => Promise<void>) {
    this.listeners.push(listener);
  }

  async run(...args: Arguments) {
    for (const listener of this.listeners) await listener(...args);
  }
}
