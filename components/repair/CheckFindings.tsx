import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import FactsCard from '@/components/backup/FactsCard';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import {goHome} from '@/hooks/common/navigation';
import {chooseBackup} from '@/store/restoreStore';
import type {PhotoCheck} from '@/types/backup';
import {nameList} from '@/utils/nameList';
import {counted, grouped} from '@/utils/text';

import Explained from './Explained';
import RebuildAction from './RebuildAction';
type Props = {found: PhotoCheck};

const listed = (names: string[], fault: string): string | null =>
  names.length > 0
    ? `${counted(names.length, 'photo')} ${fault}: ${nameList(names)}.`
    : null;

export default function CheckFindings({
  found: {checked, damaged, missing, strays},
}: Props): ReactElement {
  const bad = damaged.length + missing.length;
  return (
    <>
      <View role="status">
        {bad > 0 ? (
          <FactsCard
            icon="alert-circle-outline"
            figure={`${grouped(bad)} of ${counted(checked, 'photo')} to mend`}
            detail="The others match their checksums."
          />
        ) : (
          <FactsCard
            icon="checkmark-circle-outline"
            figure={`${counted(checked, 'photo')} checked`}
            detail="Every photo in the journal is intact."
          />
        )}
      </View>
      {bad > 0 && (
        <>
          <Notice
            alert
            text={[listed(damaged, 'damaged'), listed(missing, 'missing')]
              .filter(Boolean)
              .join(' ')}
          />
          <Explained text="Merge a backup that has a good copy, or import the same file again, and the photo is mended.">
            <Button
              label="Mend from a backup"
              onPress={() =>
                chooseBackup(() => router.replace('/settings/restore'))
              }
            />
          </Explained>
        </>
      )}
      {strays > 0 && (
        <>
          <Notice
            text={`Found ${counted(strays, 'photo')} on this device that the journal does not list.`}
          />
          <RebuildAction kind={bad > 0 ? 'second' : 'main'} onRebuilt={goHome}>
            Adds each to its project, or to one named Recovered. Nothing else
            changes.
          </RebuildAction>
        </>
      )}
    </>
  );
}
