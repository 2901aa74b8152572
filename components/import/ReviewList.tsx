import {type ReactElement, useState} from 'react';
import {FlatList} from 'react-native';

import type {Review} from '@/hooks/import/useImportReview';
import {type ReviewSection, reviewSections} from '@/rules/import/importReview';
import type {ReviewItem} from '@/types/import';

import DuplicateCard from './DuplicateCard';
import FoldedCopies from './FoldedCopies';
import ReviewRow from './ReviewRow';
import SectionHead from './SectionHead';

type Props = {held: ReviewItem[]; review: Review; head: ReactElement};

const CONTENT = {gap: 8, paddingHorizontal: 24, paddingBottom: 24};

/** One list however long, with nothing behind a "Show more". */
export default function ReviewList({held, review, head}: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const isFolded = ({doubt, items}: ReviewSection): boolean =>
    doubt === 'sameFile' && !unfolded && !items.some(({keep}) => keep);
  const rows = reviewSections(held).flatMap(section =>
    isFolded(section) ? [section] : [section, ...section.items],
  );

  const draw = (row: ReviewSection | ReviewItem): ReactElement => {
    if ('items' in row) {
      return isFolded(row) ? (
        <FoldedCopies
          count={row.items.length}
          onOpen={() => setUnfolded(true)}
        />
      ) : (
        <SectionHead section={row} review={review} />
      );
    }
    return row.doubt === 'sameMoment' && row.duplicate && !review.selected ? (
      <DuplicateCard
        held={row}
        duplicate={row.duplicate}
        onKeep={keep => review.keep([row], keep)}
      />
    ) : (
      <ReviewRow held={row} review={review} />
    );
  };

  return (
    <FlatList
      data={rows}
      keyExtractor={row => ('items' in row ? row.doubt : row.id)}
      renderItem={({item}) => draw(item)}
      ListHeaderComponent={head}
      contentContainerStyle={CONTENT}
      windowSize={7}
      tabIndex={0}
    />
  );
}
