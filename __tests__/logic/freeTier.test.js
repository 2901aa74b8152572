import fc from 'fast-check';

import {DAY_MS} from '@/constants/limits';
import {
  cacheEntitlement,
  checkEntitlement,
  currentAllowance,
} from '@/tasks/paywall/entitlement';
import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import {deleteProject, setProjectStatus} from '@/tasks/project/projects';
import {PremiumNeeded} from '@/utils/errors';

import {createTestDevice} from '../support/testDevice';

const STEPS = [
  'create',
  'create',
  'shoot',
  'shoot',
  'archive',
  'restore',
  'remove',
  'delete',
  'undo',
  'expire',
  'purchase',
  'lapse',
  'restart',
];

test('no sequence of actions passes the free limit or loses a photo', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(20)), {
        minLength: 15,
        maxLength: 50,
      }),
      async steps => {
        const device = await createTestDevice();
        let premium = false;
        let kept = [];
        let deleted = [];
        for (const [step, n] of steps) {
          const {services} = device;
          const projects = await services.db.projects.summaries();
          const project = projects[n % projects.length];
          const before = await services.db.projects.countActive();
          const activate = async work => {
            if (premium || before < 2) await work;
            else await expect(work).rejects.toBeInstanceOf(PremiumNeeded);
          };

          if (step === 'create') await activate(device.addProject());
          if (step === 'shoot' && project?.status === 'active')
            kept.push(await device.addPhoto(project.id));
          if (step === 'archive' && project)
            await setProjectStatus(services, project.id, 'memory');
          if (step === 'restore' && project?.status === 'memory') {
            await activate(setProjectStatus(services, project.id, 'active'));
          }
          if (step === 'remove' && project) {
            await (
              await deleteProject(services, project.id)
            ).cleanedUp;
            [kept, deleted] = [kept, deleted].map(list =>
              list.filter(photo => photo.projectId !== project.id),
            );
          }
          if (step === 'delete' && kept.length) {
            deleted.push(...kept.splice(n % kept.length, 1));
            await deletePhotos(services, [deleted.at(-1).id]);
          }
          if (step === 'undo' && deleted.length) {
            kept.push(deleted.pop());
            await undoDeletes(services, [kept.at(-1).id]);
          }
          if (step === 'expire' && deleted.length)
            await purgePhotos(services, [deleted.shift().id]);
          if (step === 'purchase' || step === 'lapse')
            await device.setPremium((premium = step === 'purchase'));
          if (step === 'restart') {
            await device.restart();
            deleted = [];
          }

          const {db} = device.services;
          if (!premium)
            expect(await db.projects.countActive()).toBeLessThanOrEqual(
              Math.max(2, before),
            );
          expect(
            await Promise.all(kept.map(({id}) => db.photos.get(id))),
          ).toEqual(kept);
          expect(
            (await db.projects.summaries()).reduce(
              (sum, p) => sum + p.photoCount,
              0,
            ),
          ).toBe(kept.length);
          device.expectConsistent();
        }
      },
    ),
    {seed: 2027, numRuns: 80},
  ));

test('saves that overlap cannot share the last slot', async () => {
  const device = await createTestDevice();
  await Promise.allSettled([1, 2, 3, 4].map(() => device.addProject()));
  expect(await device.services.db.projects.countActive()).toBe(2);
});

test('offline, the cache holds until three days after expiry and no longer', async () => {
  const device = await createTestDevice();
  const {services} = device;
  await device.setPremium(true);
  await services.billing.configure({answer: 'fail'});
  device.now += 33 * DAY_MS;
  await checkEntitlement(services);
  expect((await currentAllowance(services)).extras).toBe(true);
  device.now += 1;
  expect((await currentAllowance(services)).extras).toBe(false);
});

test('a slow "no subscription" does not undo a purchase made meanwhile', async () => {
  const {services, now} = await createTestDevice();
  services.billing.getEntitlement = async () => {
    await cacheEntitlement(services, {
      premium: true,
      productId: 'p',
      expiresAt: null,
      lastCheckedAt: now,
    });
    return {
      premium: false,
      productId: null,
      expiresAt: null,
      lastCheckedAt: now,
    };
  };
  await checkEntitlement(services);
  expect((await currentAllowance(services)).extras).toBe(true);
});
