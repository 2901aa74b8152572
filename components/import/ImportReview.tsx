import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import DateSheet from '@/components/photo/DateSheet';
import {useImportDating} from '@/hooks/import/useImportDating';
import {useImportStart} from '@/hooks/import/useImportStart';
import type {ImportSession} from '@/store/importStore';
import type {ImportOutcome} from '@/types/import';
import {counted, grouped} from '@/utils/text';

import DuplicateCard from './DuplicateCard';
import GuessCard from './GuessCard';
import ReviewSection from './ReviewSection';

type Props = {
  projectId: string;
  session: ImportSession;
  outcome: ImportOutcome;
  onBack(): void;
};

export default function ImportReview({
  projectId,
  session,
  outcome,
  onBack,
}: Props): ReactElement {
  const {added, held, unread, error} = outcome;
  const addMore = useImportStart(projectId);
  const dating = useImportDating(session);
  const kept = held.filter(({keep}) => keep);
  const duplicates = held.filter(({duplicate}) => duplicate);
  const guessed = kept.filter(({date}) => date.origin !== 'capture');
  const keepAll = (keep: boolean) => (): void =>
    session.revise(
      duplicates.map(({id}) => id),
      {keep},
    );
  const tally = [
    added > 0 && `${counted(added, 'photo')} already in`,
    kept.length > 0 && `${grouped(kept.length)} to add`,
    held.length > kept.length &&
      `${grouped(held.length - kept.length)} to skip`,
  ].filter(Boolean);

  return (
    <Page
      title="Review"
      subtitle={tally.join(' · ') || 'Nothing was added'}
      onBack={onBack}
      footer={
        <>
          {tally.length > 0 ? (
            <Button label="Add photos" onPress={session.confirm} />
          ) : (
            <Button label="Done" onPress={session.stop} />
          )}
          <Button label="Add more" kind="link" onPress={addMore} />
        </>
      }
    >
      <Notice alert text={error} />
      <ReviewSection
        title="Could not be read"
        items={unread}
        row={({name, cause}, index) => (
          <Notice key={index} alert text={`${name}: ${cause}`} />
        )}
      />
      <ReviewSection
        title="Possible duplicates"
        items={duplicates}
        row={each => (
          <DuplicateCard
            key={each.id}
            held={each}
            onKeep={keep => session.revise([each.id], {keep})}
          />
        )}
      >
        {duplicates.length > 1 && (
          <View className="flex-row flex-wrap gap-x-6">
            <Button label="Keep all" kind="link" onPress={keepAll(true)} />
            <Button label="Skip all" kind="link" onPress={keepAll(false)} />
          </View>
        )}
      </ReviewSection>
      <ReviewSection
        title="Guessed dates"
        items={guessed}
        row={each => (
          <GuessCard key={each.id} held={each} onEdit={dating.open} />
        )}
      />
      {dating.sheet && <DateSheet {...dating.sheet} />}
    </Page>
  );
}
