// What higher features may use.
export { mailLanguage } from './mail-language';
export { StepIntro, StepScreen } from './components/StepScreen';
