import type { ServerFeature } from '../core/context';
import { accountFeature } from './account/routes';
import { chatFeature } from './chat/routes';
import { peopleFeature } from './people/routes';

export const serverFeatures: ServerFeature[] = [accountFeature, peopleFeature, chatFeature];
