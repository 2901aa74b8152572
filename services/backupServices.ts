import type {BackupServices} from '@/types/backup';

import {services} from './device';
import {zipFor} from './zip/zipFor';

export const backupServices: BackupServices = {...services, zipFor};
