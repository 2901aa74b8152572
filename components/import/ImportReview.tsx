import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Ground from '@/components/common/Ground';
import Tap from '@/components/common/Tap';
import ToastSlot from '@/components/common/ToastSlot';
import TopBar from '@/components/common/TopBar';
import Txt from '@/components/common/Txt';
import DatesSheet from '@/components/photo/DatesSheet';
import {useImportReview} from '@/hooks/import/useImportReview';
import {useImportStart} from '@/hooks/import/useImportStart';
import {tallyOf} from '@/rules/import/importReview';
import type {ImportSession} from '@/store/importStore';
import type {ImportOutcome} from '@/types/import';
import type {ProjectSummary} from '@/types/records';
import {grouped} from '@/utils/text';

import ReviewList from './ReviewList';
import ReviewSummary from './ReviewSummary';

type Props = {
  project: ProjectSummary;
  session: ImportSession;
  outcome: ImportOutcome;
  onBack(): void;
};

export default function ImportReview({
  project,
  session,
  outcome,
  onBack,
}: Props): ReactElement {
  const addMore = useImportStart(project.id);
  const review = useImportReview(project.id, outcome);
  const {selected} = review;
  const anyKept =
    selected?.length === 0 || Boolean(selected?.some(({keep}) => keep));
  const selectable =
    outcome.held.filter(({doubt}) => doubt !== 'sameFile').length > 1;

  return (
    <Ground>
      <TopBar onBack={selected ? review.endSelecting : onBack}>
        <View className="shrink flex-row flex-wrap items-center justify-end gap-x-5 pr-4">
          {selected ? (
            <>
              <Txt kind="label" aria-live="polite">
                {grouped(selected.length)} selected
              </Txt>
              <Button
                kind="link"
                label="Cancel"
                onPress={review.endSelecting}
              />
            </>
          ) : (
            <>
              {project.status === 'active' && (
                <Button kind="link" label="Add more" onPress={addMore} />
              )}
              {selectable && (
                <Tap
                  once
                  aria-label="Select"
                  className="justify-center"
                  onPress={() => review.select([], true)}
                >
                  <Txt kind="action" tone="link">
                    Select
                  </Txt>
                </Tap>
              )}
            </>
          )}
        </View>
      </TopBar>
      <ReviewList
        held={outcome.held}
        review={review}
        head={
          <ReviewSummary
            projectName={project.name}
            outcome={outcome}
            onResume={session.resume}
          />
        }
      />
      <ToastSlot />
      <View className="flex-row gap-2 border-t border-rule px-6 py-3">
        {selected ? (
          <>
            <Button
              kind="second"
              label={anyKept ? 'Skip' : 'Keep'}
              disabled={selected.length === 0}
              onPress={() => review.keep(selected, !anyKept)}
            />
            <Button
              label="Change dates"
              disabled={selected.length === 0}
              onPress={() => review.editDates(selected)}
              className="flex-1"
            />
          </>
        ) : tallyOf(outcome).fresh > 0 ? (
          <Button
            label="Add photos"
            onPress={session.confirm}
            className="flex-1"
          />
        ) : (
          <Button label="Done" onPress={session.stop} className="flex-1" />
        )}
      </View>
      {review.sheet && <DatesSheet {...review.sheet} />}
    </Ground>
  );
}
