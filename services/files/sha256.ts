import {CryptoDigestAlgorithm, digest} from 'expo-crypto';

import type {Digests} from '@/types/services';
import {hexOf} from '@/utils/bytes';

export const sha256: Digests['sha256'] = async bytes =>
  hexOf(await digest(CryptoDigestAlgorithm.SHA256, bytes));
