import type {Database} from '@/types/database';

import {connector} from './connection';
import {createDatabase} from './database';

export const db: Database = createDatabase(connector);
