import AsyncStorage from '@react-native-async-storage/async-storage';

import {createLocalBilling} from '@/services/memory/localBilling';
import {clock} from '@/services/shell/clock';
import type {Billing} from '@/types/billing';

export const billing: Billing = createLocalBilling(AsyncStorage, clock);
