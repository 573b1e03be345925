import { buildWebIfStale } from './web-build';

buildWebIfStale();
