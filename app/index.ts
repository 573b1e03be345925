// These two come first: styles and schemas are created as their modules load.
import './core/theme/register';
import './core/configure-zod';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
