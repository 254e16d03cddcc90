import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import type { SharingOutcome } from '../../sharing/sendRequest';
import { describeFailure } from '../../sharing/sharingDescriptions';

export function FailureBanner({ outcome }: { outcome: SharingOutcome | null }): ReactElement | null {
  if (outcome === null || outcome === 'ok') return null;
  return (
    <Banner
      icon={outcome === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      message={describeFailure(outcome)}
    />
  );
}
