import { formatTierRange } from '@rankshape/core';
import { describeRank, describeRatings, describeScore, joinLabel } from '../translations/descriptions';
import { getText } from '../translations/getText';
import type { ExportCard } from './cards';
import type { TierSection } from './tierListLayout';
import type { TopFiveLayout } from './topFiveLayout';

function describeTopFive({ categories, rows }: TopFiveLayout): string[] {
  return rows.map(({ entry: { rank, participant, score }, detail }, rowIndex) =>
    joinLabel(
      describeRank(rank),
      participant.name,
      describeScore(score),
      detail,
      rowIndex === 0 && describeRatings(categories, participant.ratings),
    ),
  );
}

function describeTierSection({ tier, lines }: TierSection): string {
  const names = lines.flatMap((line) => line.names).map(({ text, detail }) => joinLabel(text, detail));
  const label = getText('tiers.label', { tier, range: formatTierRange(tier) });
  return `${label}: ${joinLabel(...names) || getText('tiers.empty')}`;
}

/** Returns the text alternative of a card. */
export function describeCard({ frame, body, footnote }: ExportCard): string {
  const sentences = body.kind === 'topFive' ? describeTopFive(body) : body.sections.map(describeTierSection);
  return [frame.title.text, frame.overline.text, ...sentences, footnote].filter(Boolean).join('. ');
}
