import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { bundleServer } from './bundle-server';
import { ROOT } from './run';
import { buildWebIfStale, WEB_ROOT } from './web-build';

buildWebIfStale();
bundleServer(join(ROOT, 'dist'));
cpSync(WEB_ROOT, join(ROOT, 'dist/app/dist'), { recursive: true });
