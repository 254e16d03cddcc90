import {
  rankParticipants,
  toMeanEntries,
  type Category,
  type RankedEntry,
  type RatedParticipant,
} from '@rankshape/core';
import type { GroupSummary } from '../sharing/groupSummary';
import type { EvaluationWithRubric } from '../store/selectors';
import { getText } from '../translations/getText';

export const RESULT_SOURCES = ['owner', 'group'] as const;
export type ResultSource = (typeof RESULT_SOURCES)[number];

/** For the group, `participant.ratings` holds the category means. */
export type ExportEntry = RankedEntry<RatedParticipant>;

/** The input of every card and CSV file. */
export interface ExportResults {
  title: string;
  rubricName: string;
  categories: Category[];
  source: ResultSource;
  sourceLabel: string;
  /** In rank order, with unrated participants last. */
  entries: ExportEntry[];
}

export function buildOwnerExportResults({ evaluation, rubric }: EvaluationWithRubric): ExportResults {
  return {
    title: evaluation.title,
    rubricName: rubric.name,
    categories: rubric.categories,
    source: 'owner',
    sourceLabel: getText('export.sources.owner'),
    entries: rankParticipants(rubric.categories, evaluation.participants),
  };
}

export function buildGroupExportResults(
  { evaluation, rubric }: EvaluationWithRubric,
  group: GroupSummary,
): ExportResults {
  return {
    title: evaluation.title,
    rubricName: rubric.name,
    categories: rubric.categories,
    source: 'group',
    sourceLabel: getText('export.card.groupSource', { count: group.voteCount }),
    entries: toMeanEntries(group.results),
  };
}

export function getRatedEntries({ entries }: ExportResults): ExportEntry[] {
  return entries.filter((entry) => entry.score !== null);
}
