import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import {useLowScreen} from '@/components/common/useLowScreen';
import {tallyOf} from '@/rules/import/importReview';
import type {ImportOutcome} from '@/types/import';
import {counted, grouped} from '@/utils/text';

type Props = {projectName: string; outcome: ImportOutcome; onResume(): void};

/** More would bury what needs an answer. */
const UNREAD_AT_FIRST = 3;

const were = (count: number): string =>
  `${counted(count, 'photo')} ${count === 1 ? 'was' : 'were'}`;

/** The review's head: the project, the count, and whatever went wrong. */
export default function ReviewSummary({
  projectName,
  outcome,
  onResume,
}: Props): ReactElement {
  const {unread, unreached, mended, error} = outcome;
  const {fresh, waiting, skipped, copies} = tallyOf(outcome);
  const [allUnread, setAllUnread] = useState(false);
  const shown = allUnread ? unread : unread.slice(0, UNREAD_AT_FIRST);
  const figures: [number, string][] = [
    [fresh, 'new'],
    [skipped, 'skipped'],
    [copies, copies === 1 ? 'exact copy' : 'exact copies'],
    [mended, 'mended'],
    [unread.length, 'unreadable'],
  ];
  return (
    <View className="gap-3">
      <View className="-mx-6 gap-1 border-b border-rule px-6 pb-4">
        <Txt kind={useLowScreen() ? 'figure' : 'title'} role="heading">
          Review
        </Txt>
        <Txt kind="label">Adding to {projectName}</Txt>
        <Txt kind="detail" tone="quiet">
          {figures
            .filter(([count]) => count > 0)
            .map(([count, word]) => `${grouped(count)} ${word}`)
            .join(' · ')}
        </Txt>
      </View>
      <Notice
        alert
        text={
          error && (waiting ? `${were(waiting)} not added. ${error}` : error)
        }
      />
      {!error && unreached.length > 0 && (
        <Notice text={`You cancelled, so ${were(unreached.length)} left out.`}>
          <Button kind="link" label="Bring in the rest" onPress={onResume} />
        </Notice>
      )}
      {shown.map(({name, cause}, index) => (
        <Notice key={index} alert text={`${name}: ${cause}`} />
      ))}
      {shown.length < unread.length && (
        <Button
          kind="link"
          label={`Show all ${grouped(unread.length)} unreadable files`}
          onPress={() => setAllUnread(true)}
          className="self-start"
        />
      )}
    </View>
  );
}
