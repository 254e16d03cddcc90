import type { ReactElement } from 'react';
import type { Backup } from '../../backup/backupFormat';
import type { MatchOutcome } from '../../backup/matchRecords';
import type { RestorePlan } from '../../backup/restoreBackup';
import { CardGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../list-items/ListRow';
import { joinDetails } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

const OUTCOME_ORDER: MatchOutcome[] = ['added', 'copied', 'present'];

/** Returns "2 new · 1 as a copy · 1 already here". */
function describeOutcomes(outcomes: MatchOutcome[] = []): string {
  const parts = OUTCOME_ORDER.map((outcome) => {
    const count = outcomes.filter((other) => other === outcome).length;
    return count > 0 && getText(`restore.outcomes.${outcome}`, { count });
  });
  return joinDetails(...parts);
}

/** Lists what `backup` holds and, with `plan`, what a restore does with it. */
export function BackupContents({ backup, plan }: { backup: Backup; plan?: RestorePlan }): ReactElement {
  const deletionCount = backup.shares.filter((share) => share.status === 'deleting').length;
  const voteCount = backup.voteCaches.reduce((count, cache) => count + cache.votes.length, 0);
  return (
    <CardGroup>
      <ListRow
        leading={<IconTile name="hexagon-slice-4" />}
        title={getText('backup.evaluationCount', { count: backup.evaluations.length })}
        subtitle={describeOutcomes(plan?.evaluationOutcomes)}
      />
      <ListRow
        leading={<IconTile name="tune-variant" />}
        title={getText('backup.rubricCount', { count: backup.rubrics.length })}
        subtitle={describeOutcomes(plan?.rubricOutcomes)}
      />
      {(backup.shares.length > 0 || voteCount > 0) && (
        <ListRow
          leading={<IconTile name="link-variant" />}
          title={getText('backup.linkCount', { count: backup.shares.length - deletionCount })}
          subtitle={joinDetails(
            voteCount > 0 && getText('backup.voteCount', { count: voteCount }),
            deletionCount > 0 && getText('backup.deletionCount', { count: deletionCount }),
          )}
        />
      )}
    </CardGroup>
  );
}
