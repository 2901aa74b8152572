import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Log} from '@/types/services';

import {clock} from './clock';
import {createLog} from './storedLog';

export const log: Log = createLog(AsyncStorage, clock);
