// These come first, because styles and schemas are created as their modules load.
import './core/platform/shims';
import './core/theme/register';
import './core/configure-zod';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
