export { createMail } from './mail';
