import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ColorName } from '../theme';
import { AppText } from './AppText';

/** An error or hint beside a field. Screen readers announce it when it appears. */
export function FieldMessage({
  message,
  color = 'danger',
}: {
  message: string;
  color?: ColorName;
}): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color={color}>
      {message}
    </AppText>
  );
}
