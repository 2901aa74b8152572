import {FREE_ACTIVE_PROJECTS, OFFLINE_GRACE_MS} from '@/constants/limits';
import type {Entitlement} from '@/types/billing';
import type {Instant} from '@/types/time';

export type Allowance = {
  activeProjects: number;
  timelapsePhotos: number;
  videoShortSidePx: number;
  watermark: boolean;
  /** Slider video, hand alignment, the lock, the summary, the backup reminder. */
  extras: boolean;
};

const FREE: Allowance = {
  activeProjects: FREE_ACTIVE_PROJECTS,
  timelapsePhotos: 10,
  videoShortSidePx: 720,
  watermark: true,
  extras: false,
};

const PREMIUM: Allowance = {
  activeProjects: Infinity,
  timelapsePhotos: Infinity,
  videoShortSidePx: 1080,
  watermark: false,
  extras: true,
};

/** A store that can be reached replaces the entitlement, and so ends the grace. */
export function grantsPremium(entitlement: Entitlement, now: Instant): boolean {
  const {premium, expiresAt} = entitlement;
  return premium && (expiresAt === null || now <= expiresAt + OFFLINE_GRACE_MS);
}

export function allowanceOf(premium: boolean): Allowance {
  return premium ? PREMIUM : FREE;
}

/** How many more projects may become active. */
export function freeSlots(allowance: Allowance, activeCount: number): number {
  return Math.max(0, allowance.activeProjects - activeCount);
}
