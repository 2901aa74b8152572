import {answerJobs} from '@/services/browser/workerPool';
import type {Bytes} from '@/types/services';

answerJobs((bytes: Bytes) => crypto.subtle.digest('SHA-256', bytes));
