import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {ARRIVALS_SHOWN} from '@/constants/importLimits';
import type {ImportSession} from '@/store/importStore';

import ReviewThumb from './ReviewThumb';

type Props = {session: ImportSession; total: number};

const SHAPE = 3 / 4;

/** A contact sheet that fills as photos come in, then starts again from its top. */
export default function Arrivals({session, total}: Props): ReactElement {
  const {latest, count} = useStore(session.arrivals);
  const slots = Array.from(
    {length: Math.min(total, ARRIVALS_SHOWN)},
    (_, slot) =>
      latest.find(
        (_photo, index) =>
          (count - latest.length + index) % ARRIVALS_SHOWN === slot,
      ),
  );
  return (
    <View
      aria-hidden
      testID="import-arrivals"
      className="-m-1 flex-row flex-wrap"
    >
      {slots.map((photo, slot) => (
        <View key={slot} className="w-1/4 p-1">
          {photo ? (
            <ReviewThumb of={photo} shape={SHAPE} className="w-full" />
          ) : (
            <View
              className="w-full rounded-[10px] bg-tint"
              style={{aspectRatio: SHAPE}}
            />
          )}
        </View>
      ))}
    </View>
  );
}
