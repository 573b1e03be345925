import { join } from 'node:path';
import { bundleServer } from './bundle-server';
import { ROOT } from './run';
import { buildWebIfStale } from './web-build';

buildWebIfStale();
bundleServer(join(ROOT, 'dist'));
