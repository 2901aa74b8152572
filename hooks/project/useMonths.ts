import {MINUTE_MS} from '@/constants/limits';
import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import type {MonthCount} from '@/types/series';

export function useMonths(projectId: string): Read<MonthCount[]> {
  return useRead(
    ['project', projectId, 'months'],
    () => services.db.photos.months(projectId),
    {keepMs: MINUTE_MS},
  );
}
