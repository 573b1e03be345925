// What higher features may use.
export { EmailNotice } from './components/EmailNotice';
export { useAccountDetails } from './hooks/use-account-details';
export { pickSquarePicture } from './pick-picture';
export { mailLanguage } from './mail-language';
export { StepIntro, StepScreen } from './components/StepScreen';
