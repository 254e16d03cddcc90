import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useAppStore } from '../../store/hooks';
import { getText } from '../../translations/getText';

const REASONS = ['corrupt', 'newer-version'] as const;

export function UnreadableRecordBanners(): ReactNode {
  const unreadableRecords = useAppStore((state) => state.unreadableRecords);
  return REASONS.map((reason) => {
    const count = unreadableRecords.filter((record) => record.reason === reason).length;
    return (
      count > 0 && (
        <Banner key={reason} icon="file-alert-outline" message={getText(`storage.${reason}`, { count })} />
      )
    );
  });
}
