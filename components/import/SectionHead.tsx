import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Txt from '@/components/common/Txt';
import type {Review} from '@/hooks/import/useImportReview';
import type {ReviewSection} from '@/rules/import/importReview';
import type {Doubt} from '@/types/import';
import {grouped} from '@/utils/text';

type Props = {section: ReviewSection; review: Review};

const WRONG_CLOCK = 'If the camera’s clock was wrong, shift them together.';

const WORDS: Record<Doubt, [title: string, hint: string]> = {
  sameMoment: [
    'Possible duplicates',
    'Same time and size as another photo: a saved copy, or one of a burst.',
  ],
  before: [
    'Long before the rest',
    `They would renumber the series. ${WRONG_CLOCK}`,
  ],
  after: ['Long after the rest', WRONG_CLOCK],
  eitherWay: ['Day or month?', 'These names can be read either way round.'],
  undated: ['Without a date', 'Tap a photo to set its date.'],
  guessed: ['Guessed dates', 'Tap a photo to change its date.'],
  sameFile: ['Exact copies', 'Keep one only if you want it twice.'],
};
const ANSWERED = ['Dated by you', WORDS.guessed[1]];
const FILES_HINT =
  'The gallery can hide a photo’s name and date. Pick the same photos from Files to bring them, or tap one to set its date.';

export default function SectionHead({
  section: {doubt, items},
  review,
}: Props): ReactElement {
  const kept = items.filter(({keep}) => keep);
  const several = items.length > 1;
  const aboutDates = doubt !== 'sameMoment' && doubt !== 'sameFile';
  const answered =
    aboutDates &&
    kept.length > 0 &&
    kept.every(({date}) => date.origin === 'chosen');
  const [title, hint] = answered ? ANSWERED : WORDS[doubt];
  const asked = answered ? null : doubt;
  const stray = asked === 'before' || asked === 'after';
  const fromFiles = asked === 'undated' && review.pickFromFiles;
  const allSelected = items.every(review.isSelected);
  const link = (label: string, onPress: () => void): ReactElement => (
    <Button kind="link" label={label} onPress={onPress} />
  );
  return (
    <View className="gap-1 pt-5">
      <Txt kind="figure" role="heading" aria-level={2}>
        {title} ({grouped(items.length)})
      </Txt>
      <Txt kind="detail" tone="quiet">
        {fromFiles ? FILES_HINT : hint}
      </Txt>
      <View className="flex-row flex-wrap items-center gap-x-5">
        {review.selected ? (
          link(allSelected ? 'Select none' : 'Select all', () =>
            review.select(items, !allSelected),
          )
        ) : (
          <>
            {stray && kept.length > 0 && (
              <Button
                kind="pill"
                label={kept.length > 1 ? 'Shift together' : 'Shift it'}
                onPress={() => review.shiftTogether(kept)}
                className="my-1"
              />
            )}
            {fromFiles && link('Pick from Files', fromFiles)}
            {several &&
              asked === 'eitherWay' &&
              link('Swap all', () => review.swap(items))}
            {several &&
              !aboutDates &&
              link('Keep all', () => review.keep(items, true))}
            {several &&
              (kept.length > 0 || !aboutDates
                ? link('Skip all', () => review.keep(items, false))
                : link('Keep all', () => review.keep(items, true)))}
            {aboutDates &&
              !stray &&
              kept.length > 1 &&
              link('Change all dates', () => review.editDates(kept))}
          </>
        )}
      </View>
    </View>
  );
}
