import type {ReactElement} from 'react';
import {View} from 'react-native';

import Group from '@/components/common/Group';
import Icon from '@/components/common/Icon';
import Notice from '@/components/common/Notice';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import RestorePurchases from '@/components/paywall/RestorePurchases';
import {FREE_ACTIVE_PROJECTS} from '@/constants/limits';
import {boundForMemories} from '@/rules/backup/restorePlan';
import type {ActiveRoom, RestoreMode} from '@/types/backup';
import {nameList} from '@/utils/nameList';

type Props = {
  room: Record<RestoreMode, ActiveRoom>;
  /** Undefined until the user chooses. */
  chosen?: string[];
  onChoose(ids: string[]): void;
};

/** A backup may hold thousands. The rest can be made active from Memories. */
const OFFERED = 50;

/** Lets the free plan's places be given out, and names what goes to Memories. */
export default function ActiveChooser({
  room,
  chosen,
  onChoose,
}: Props): ReactElement | null {
  const moving = (mode: RestoreMode): string =>
    nameList(boundForMemories(room[mode], chosen).map(({name}) => name));
  const [merge, replace] = [moving('merge'), moving('replace')];
  if (!merge && !replace) return null;
  const names =
    merge === replace
      ? `Going to Memories: ${merge}.`
      : `Going to Memories with Merge: ${merge || 'none'}. With Replace: ${replace || 'none'}.`;
  const [{slots, candidates}] = [room.replace, room.merge]
    .filter(each => each.candidates.length > each.slots)
    .sort((a, b) => b.slots - a.slots) as [ActiveRoom];
  const staying = chosen ?? candidates.slice(0, slots).map(({id}) => id);
  const toggle = (id: string): void =>
    onChoose(
      staying.includes(id)
        ? staying.filter(each => each !== id)
        : [...staying, id].slice(-slots),
    );
  return (
    <View className="gap-4">
      {slots > 0 && (
        <Group
          title={`${room.merge.slots === 0 ? 'For Replace, choose' : 'Choose'} ${slots} to keep active on the free plan`}
        >
          <View>
            {candidates.slice(0, OFFERED).map(({id, name}) => (
              <Tap
                key={id}
                role="checkbox"
                aria-label={name}
                aria-checked={staying.includes(id)}
                onPress={() => toggle(id)}
                className="flex-row items-center gap-3 border-b border-rule py-2"
              >
                <Icon
                  name={
                    staying.includes(id)
                      ? 'checkmark-circle'
                      : 'ellipse-outline'
                  }
                  size={24}
                  tone={staying.includes(id) ? 'pill' : 'quiet'}
                />
                <Txt className="shrink">{name}</Txt>
              </Tap>
            ))}
          </View>
        </Group>
      )}
      <Notice
        text={`Every project comes back with its photos, but the free plan keeps ${FREE_ACTIVE_PROJECTS} active. ${names}`}
      >
        <RestorePurchases />
      </Notice>
    </View>
  );
}
