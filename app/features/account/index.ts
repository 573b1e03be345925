// What higher features may use.
export { EmailNotice } from './components/EmailNotice';
export { Welcome } from './components/Welcome';
export { pickSquarePicture } from './pick-picture';
export { useAccountTexts } from './texts';
export { mailLanguage } from './mail-language';
export { StepIntro, StepScreen } from './components/StepScreen';
