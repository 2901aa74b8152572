import AsyncStorage from '@react-native-async-storage/async-storage';
import {CryptoDigestAlgorithm, digest, getRandomValues} from 'expo-crypto';
import {v4 as uuid} from 'uuid';

import type {Services} from '@/types/services';
import {hexOf} from '@/utils/bytes';

import {billing} from './billing';
import {crc32} from './checksum';
import {clock} from './clock';
import {connector} from './db/connection';
import {createDatabase} from './db/database';
import {files} from './files';
import {imaging} from './imaging';
import {notifier} from './notifier';
import {video} from './video/tools';

/** The set that tasks are given. */
export const services: Services = {
  db: createDatabase(connector),
  files,
  imaging,
  digests: {
    sha256: async bytes =>
      hexOf(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    crc32,
  },
  keyValues: AsyncStorage,
  billing,
  notifier,
  video,
  clock,
  // Hermes has no crypto.getRandomValues for uuid to call.
  newId: () => uuid({random: getRandomValues(new Uint8Array(16))}),
};
