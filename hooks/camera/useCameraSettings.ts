import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import {changeDetails} from '@/store/journalStore';
import {announceError} from '@/store/toastStore';
import {changeCamera} from '@/tasks/camera/settings';
import type {CameraSettings} from '@/types/camera';
import type {Project} from '@/types/records';

type Changes = Partial<CameraSettings>;

const TIMERS = [0, 3, 10] as const;

/** A change shows at once and is stored. A timer brought by "Keep and next" is for this visit only. */
export function useCameraSettings(
  project: Project,
): [CameraSettings, (changes: Changes) => void] {
  const {timer} = useLocalSearchParams<{timer?: string}>();
  const [changed, setChanged] = useState<Changes>({});
  const timerSeconds =
    TIMERS.find(seconds => String(seconds) === timer) ??
    project.camera.timerSeconds;
  return [
    {...project.camera, timerSeconds, ...changed},
    changes => {
      setChanged(old => ({...old, ...changes}));
      changeDetails(project.id, services =>
        changeCamera(services, project.id, changes),
      ).catch(announceError);
    },
  ];
}
