export const STRUCK_OUT = /text-decoration(?:-line)?\s*:[^;]*line-through/i;

const MAX_SELECTORS = 50;
/** Tags, classes and ids, one inside another. That is all that mail programs can be trusted to follow. */
const PLAIN_SELECTOR = /^[\w.#\s>-]{1,200}$/;

/** The ways in which a selector can name an element: "span", ".old" and "#price". */
export const namesOf = (tagName: string, classes = '', id?: string) =>
  new Set([tagName, ...classes.split(/\s+/).map((name) => `.${name}`), `#${id ?? ''}`]);

/** Follows a mail's style sheets in one thing: which text they strike out. An old price must not read as the price. */
export class StruckOutRules {
  /** For each selector, its steps from the outside in. */
  private readonly selectors: string[][][] = [];

  read(sheet: string) {
    for (const rule of sheet.replace(/\/\*[^]*?(?:\*\/|$)|<!--|-->/g, '').split('}')) {
      const [declarations = '', selectors = ''] = rule.split('{').reverse();
      if (!declarations.includes('line-through') || !STRUCK_OUT.test(declarations.slice(0, 2000))) continue;
      for (const selector of selectors.split(',').map((each) => each.trim())) {
        if (this.selectors.length < MAX_SELECTORS && PLAIN_SELECTOR.test(selector))
          this.selectors.push(selector.split(/[\s>]+/).map((step) => step.split(/(?=[.#])/)));
      }
    }
  }

  strikes(names: Set<string>, ancestors: { names: Set<string> }[]) {
    const fits = (step: string[] | undefined, element: Set<string>) => step?.every((name) => element.has(name));
    return this.selectors.some((steps) => {
      if (!fits(steps.at(-1), names)) return false;
      let found = 0;
      for (const ancestor of ancestors) if (found < steps.length - 1 && fits(steps[found], ancestor.names)) found++;
      return found === steps.length - 1;
    });
  }
}
