import type {ReactElement} from 'react';

import type {GhostCamera} from '@/hooks/camera/useGhostCamera';
import {dayLabel} from '@/rules/photo/days';

import Strip from './Strip';

type Props = {camera: GhostCamera};

const ENDS = [
  ['first', 'First'],
  ['latest', 'Latest'],
] as const;
const SHAPES = [
  [false, 'Portrait'],
  [true, 'Landscape'],
] as const;

/** Which ghost to show or, before there is one, which shape the series takes. */
export default function GhostChoice({camera}: Props): ReactElement {
  const {first} = camera.project;
  const {chosen, choice} = camera.ghost;
  return first ? (
    <Strip
      label="Ghost"
      options={
        chosen ? [...ENDS, ['chosen', dayLabel(chosen, first)] as const] : ENDS
      }
      value={choice}
      onChange={ghost => camera.change({ghost})}
    />
  ) : (
    <Strip
      label="Frame"
      options={SHAPES}
      value={camera.landscape}
      onChange={camera.setLandscape}
    />
  );
}
