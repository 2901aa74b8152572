import AsyncStorage from '@react-native-async-storage/async-storage';
import {getRandomValues} from 'expo-crypto';
import {v4 as uuid} from 'uuid';

import {zipFor} from '@/services/backup/zipFor';
import {db} from '@/services/db/journal';
import {crc32} from '@/services/files/checksum';
import {files} from '@/services/files/files';
import {sha256} from '@/services/files/sha256';
import {picker} from '@/services/import/photoPicker';
import {billing} from '@/services/paywall/billing';
import {imaging} from '@/services/photo/imaging';
import {notifier} from '@/services/reminders/notifier';
import {clock} from '@/services/shell/clock';
import {log} from '@/services/shell/log';
import type {Services} from '@/types/services';

import {video} from './video/tools';

/** The set that tasks are given. */
export const services: Services = {
  db,
  files,
  imaging,
  digests: {
    sha256,
    crc32,
  },
  keyValues: AsyncStorage,
  billing,
  notifier,
  video,
  picker,
  zipFor,
  log,
  clock,
  // Hermes has no crypto.getRandomValues for uuid to call.
  newId: () => uuid({random: getRandomValues(new Uint8Array(16))}),
};
