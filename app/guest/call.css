.call {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--stage);
  color: var(--onBarQuiet);
  text-align: center;
}
.call[open] {
  display: flex;
  flex-direction: column;
}
.call [hidden],
.sharing:empty {
  display: none;
}
.call h2 {
  flex: none;
  overflow: hidden;
  padding: 12px 16px 4px;
  color: var(--gold);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.call .warning {
  align-self: center;
  max-width: 400px;
  margin: 8px;
  font-size: 0.875rem;
}
.sharing {
  color: var(--gold);
  font-size: 0.875rem;
}

.tiles {
  position: relative;
  display: grid;
  flex: 1;
  grid-template-rows: minmax(0, 1fr);
  gap: 8px;
  min-height: 0;
  padding: 8px;
}
.tile {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: 12px;
  background: var(--barInset);
}
.tile p {
  padding: 12px;
}
.tile video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.screen video {
  object-fit: contain;
}
.own video {
  transform: scaleX(-1);
}
.own {
  position: absolute;
  right: 16px;
  bottom: 16px;
  width: 96px;
  height: 132px;
  border: 1px solid var(--stage);
}
/* A shared screen takes the stage, and the people move to a strip below it. */
.screen:not([hidden]) ~ .person {
  width: min(190px, 55%);
  height: 132px;
}
.screen:not([hidden]) ~ .own {
  right: 8px;
  bottom: 8px;
}
.tag {
  position: absolute;
  bottom: 8px;
  left: 8px;
  display: flex;
  align-items: center;
  gap: 4px;
  max-width: 80%;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--bar);
  color: var(--onBar);
  font-size: 0.75rem;
  font-weight: 500;
}
.tag bdi {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.tag svg {
  flex: none;
  width: 14px;
  height: 14px;
}

.controls {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 100px));
  justify-content: center;
  align-items: start;
  padding: 16px 4px 12px;
  background: var(--bar);
}
.controls button {
  gap: 4px;
  color: inherit;
  font-size: min(0.75rem, 16px);
  font-weight: 400;
}
.controls button:focus-visible {
  outline-color: var(--gold);
}
.circle {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--barInset);
  color: var(--onBar);
}
[aria-pressed='true'] .circle {
  background: var(--gold);
  color: var(--onGold);
}
.controls :last-child > .circle {
  background: var(--alert);
}
