import { getRatingValues, type Category, type RadarLayout } from '@rankshape/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MiniRadar } from '../../components/radar/MiniRadar';
import { RADAR_MARKER_RADIUS, RadarFrame } from '../../components/radar/RadarFrame';
import { RadarPolygon } from '../../components/radar/RadarPolygon';
import type { ParticipantDraft } from './participantDraft';

const COLLAPSED_SIZE = 80;

interface DraftSeriesProps {
  draft: ParticipantDraft;
  categories: Category[];
}

function useDraftValues({ draft, categories }: DraftSeriesProps): (number | null)[] {
  const ratings = useStore(draft.store, (participant) => participant.ratings);
  return getRatingValues(categories, ratings);
}

function LivePolygon({ radius, ...seriesProps }: DraftSeriesProps & { radius: number }): ReactElement {
  const values = useDraftValues(seriesProps);
  return (
    <RadarPolygon values={values} radius={radius} variant="gradient" markerRadius={RADAR_MARKER_RADIUS} />
  );
}

function LiveMiniRadar(seriesProps: DraftSeriesProps): ReactElement {
  const values = useDraftValues(seriesProps);
  return <MiniRadar values={values} size={COLLAPSED_SIZE} variant="gradient" />;
}

/** Only the polygon subscribes to the draft, so a slider step does not render the grid or the labels. */
export function LiveRadar({
  layout,
  ...seriesProps
}: DraftSeriesProps & { layout: RadarLayout | null }): ReactElement {
  if (!layout) return <LiveMiniRadar {...seriesProps} />;
  return (
    <RadarFrame layout={layout} isOnGradient>
      <LivePolygon {...seriesProps} radius={layout.radius} />
    </RadarFrame>
  );
}
