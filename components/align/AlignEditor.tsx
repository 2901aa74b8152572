import {type ReactElement, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Choices from '@/components/common/Choices';
import DiscardSheet from '@/components/common/DiscardSheet';
import ToastSlot from '@/components/common/ToastSlot';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import {type AlignSubject, useAlignment} from '@/hooks/align/useAlignment';
import {goBack} from '@/hooks/common/navigation';
import {useSize} from '@/hooks/common/useSize';
import {useTierAllows} from '@/hooks/paywall/useAllowance';
import {dayLabel} from '@/rules/photo/days';
import {isLandscape} from '@/rules/photo/geometry';
import type {Photo} from '@/types/records';

import AlignControls from './AlignControls';
import AlignFrame from './AlignFrame';

type Props = AlignSubject & {first: Photo};

export default function AlignEditor({
  photo,
  neighbour,
  first,
}: Props): ReactElement {
  const [space, measure] = useSize();
  const sideways = isLandscape(useWindowDimensions());
  const alignment = useAlignment(photo);
  const locked = !useTierAllows('alignment');
  const twoGhosts =
    neighbour && first.id !== photo.id && first.id !== neighbour.id;
  const [reference, setReference] = useState(twoGhosts ? first : neighbour);

  return (
    <>
      <TopBar
        onBack={() => goBack(`/project/${photo.projectId}/photo/${photo.id}`)}
      >
        {twoGhosts ? (
          <Choices
            label="Ghost"
            options={[
              [first.id, 'First'],
              [neighbour.id, 'Previous'],
            ]}
            value={reference?.id}
            onChange={id => setReference(id === first.id ? first : neighbour)}
          />
        ) : (
          <Txt kind="label">
            {reference ? `Over ${dayLabel(reference, first)}` : 'Line up'}
          </Txt>
        )}
        <View className="w-11" />
      </TopBar>
      <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
        <View className="flex-1" onLayout={measure}>
          <View className="absolute inset-0 items-center justify-center">
            {space && (
              <AlignFrame
                photo={photo}
                reference={reference}
                room={space}
                locked={locked}
                alignment={alignment}
              />
            )}
          </View>
          <ToastSlot floating />
        </View>
        <View
          className={
            sideways ? 'w-[300px]' : 'w-full max-w-[480px] self-center'
          }
        >
          <AlignControls alignment={alignment} locked={locked} />
        </View>
      </View>
      <DiscardSheet title="Discard your changes?" guard={alignment.guard} />
    </>
  );
}
