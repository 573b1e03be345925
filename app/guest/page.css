/* The colour variables are the app's theme roles, which the build puts first. */
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.375 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 24px 16px;
  background: var(--bar);
  color: var(--onBarQuiet);
  text-align: center;
}
h1 {
  color: var(--gold);
  font-size: 1.5rem;
  font-weight: 700;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
  outline: none;
}
h2::first-letter,
.when strong::first-letter {
  text-transform: uppercase;
}
main,
.card,
.picker {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main {
  max-width: 448px;
  margin: auto;
  padding: 16px 16px 48px;
}
.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(0 0 0 / 10%);
  scroll-margin: 16px;
}
.hint {
  color: var(--quiet);
  font-size: 0.875rem;
}
.warning {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--notice);
  color: var(--onNotice);
  font-weight: 500;
}
.warning:empty,
.error:empty {
  display: none;
}
.when,
.link {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--inset);
}
.when {
  border-left: 3px solid var(--gold);
}
.when strong,
.warning strong {
  display: block;
  font-weight: 600;
}
.link {
  font-size: 0.875rem;
  user-select: all;
}

button,
a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--goldText);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button:active,
a:active,
[aria-busy='true'] {
  opacity: 0.7;
}
button:disabled {
  color: var(--placeholder);
  font-weight: 400;
  opacity: 0.6;
  cursor: default;
}
:is(button, a):focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
.gold {
  min-height: 56px;
  padding: 4px 16px;
  background: var(--gold);
  color: var(--onGold);
  font-size: 1.125rem;
}
.outline {
  padding: 4px 8px;
  border: 1.5px solid var(--gold);
}
.danger {
  color: var(--error);
}

.calendar {
  gap: 4px;
  padding: 8px 8px 12px;
}
.month-bar {
  display: flex;
  align-items: center;
  padding-left: 12px;
}
.month-bar h2 {
  flex: 1;
}
.arrow {
  width: 44px;
  font-size: 28px;
  line-height: 1;
}
.month {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 2px 0;
  justify-items: center;
  white-space: nowrap;
}
/* Seven columns must fit, however large the text. */
.month span {
  color: var(--quiet);
  font-size: min(0.75rem, 4vw);
  line-height: 2;
}
.month button {
  width: min(44px, 100%);
  border-radius: 22px;
  font-size: min(1rem, 7vw);
}
.month button:enabled {
  background: var(--goldWash);
  color: var(--text);
}
.month button[aria-pressed='true'] {
  background: var(--gold);
  color: var(--onGold);
}
.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(5.5rem, 100%), 1fr));
  gap: 8px;
}

.field {
  display: grid;
  gap: 4px;
  font-size: 0.875rem;
}
label {
  font-weight: 500;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
input:focus {
  outline: 2px solid var(--gold);
  outline-offset: -1px;
}
input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.error {
  color: var(--error);
}

/* On a small phone the month takes the gutter too, so that each day stays 44 wide. */
@media (max-width: 359px) {
  .calendar {
    margin-inline: -16px;
    padding-inline: 4px;
    border-radius: 0;
  }
}
@media (min-width: 760px) {
  main:has(.picker) {
    max-width: 800px;
  }
  .picker {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
  }
}
@media (prefers-color-scheme: dark) {
  /* The wash alone is too near the card's colour. */
  .month button:enabled {
    border: 1px solid var(--gold);
  }
}
