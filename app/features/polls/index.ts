export { ChoiceBars } from './components/ChoiceBars';
export { EMPTY_CHOICES, PollEditor, writtenChoices } from './components/PollEditor';
