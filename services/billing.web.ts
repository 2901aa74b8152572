import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Billing} from '@/types/billing';

import {clock} from './clock';
import {createLocalBilling} from './memory/localBilling';

export const billing: Billing = createLocalBilling(AsyncStorage, clock);
