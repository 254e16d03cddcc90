import { computeOverallScore, type Category } from '@rankshape/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ScoreWithTier } from '../../components/ScoreWithTier';
import type { ParticipantDraft } from './participantDraft';

export function LiveScore({
  draft,
  categories,
}: {
  draft: ParticipantDraft;
  categories: Category[];
}): ReactElement {
  const score = useStore(draft.store, ({ ratings }) => computeOverallScore(categories, ratings));
  return <ScoreWithTier score={score} color="onGradient" isLarge isAccessible />;
}
