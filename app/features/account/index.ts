// What higher features may use.
export { mailLanguage } from './mail-language';
