// What higher features may use.
export { EmailNotice } from './components/EmailNotice';
export { Welcome } from './components/Welcome';
export { useAccountDetails } from './hooks/use-account-details';
export { pickSquarePicture } from './pick-picture';
export { useAccountTexts } from './texts';
export { mailLanguage } from './mail-language';
export { StepIntro, StepScreen } from './components/StepScreen';
