import {
  buildInnerRingsPath,
  buildMarkersPath,
  buildPolygonPath,
  buildSpokesPath,
  getRating,
  getRingPoints,
  getValuePoints,
  type Category,
  type RadarLabel,
  type RadarLayout,
  type Ratings,
} from '@rankshape/core';
import type { VNode } from 'preact';
import { formatMessage, messages } from '../translations/messages';
import './RadarChart.css';

type RadarValues = (number | null)[];

const UNLABELED_RADIUS = 54;
const UNLABELED_VIEW_BOX = '-60 -60 120 120';
const MARKER_RADIUS = 3.5;
const UNRATED_MARKER_RADIUS = 7;

const LABEL_ALIGNMENTS = {
  left: { anchor: 'start', widthFraction: 0 },
  center: { anchor: 'middle', widthFraction: 0.5 },
  right: { anchor: 'end', widthFraction: 1 },
} as const;

/** Wraps `text` in Unicode directional isolates, because SVG has no `<bdi>`. */
function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

function AxisLabel({ label, lineHeight }: { label: RadarLabel; lineHeight: number }): VNode {
  const { anchor, widthFraction } = LABEL_ALIGNMENTS[label.textAlign];
  return (
    <g style={{ textAnchor: anchor }}>
      {label.lines.map((line, index) => (
        <text
          key={index}
          x={label.left + label.width * widthFraction}
          y={label.top + (index + 0.5) * lineHeight}
        >
          {isolateText(line)}
        </text>
      ))}
    </g>
  );
}

function RadarPlot({ values, radius }: { values: RadarValues; radius: number }): VNode {
  const ringPoints = getRingPoints(values.length, radius);
  const valuePoints = getValuePoints(values, radius);
  const ratedAxisPoints = ringPoints.filter((_, index) => values[index] !== null);
  const unratedAxisPoints = ringPoints.filter((_, index) => values[index] === null);
  const markerPoints = valuePoints.filter((_, index) => values[index] !== null);
  return (
    <>
      <path className="radar-outline" d={buildPolygonPath(ringPoints)} />
      <path
        className="radar-grid"
        d={buildInnerRingsPath(values.length, radius) + buildSpokesPath(ratedAxisPoints)}
      />
      <path className="radar-unrated" d={buildSpokesPath(unratedAxisPoints)} />
      <path className="radar-series" d={buildPolygonPath(valuePoints)} />
      <path className="radar-markers" d={buildMarkersPath(markerPoints, 'circle', MARKER_RADIUS)} />
      {unratedAxisPoints.length > 0 && <circle className="radar-unrated" r={UNRATED_MARKER_RADIUS} />}
    </>
  );
}

/** Returns the text alternative of a chart: each category and its value. */
export function describeRatings(categories: Category[], ratings: Ratings): string {
  const details = categories
    .map(({ id, name }) => `${name}: ${getRating(ratings, id) ?? messages.score.notRated}`)
    .join(', ');
  return formatMessage(messages.radar.description, { details });
}

interface RadarChartProps {
  values: RadarValues;
  description: string;
  /** Without a layout the chart has no labels, and CSS sets its size. */
  layout?: RadarLayout;
}

export function RadarChart({ values, description, layout }: RadarChartProps): VNode {
  const viewBox = layout
    ? `${-layout.width / 2} ${-layout.centerY} ${layout.width} ${layout.height}`
    : UNLABELED_VIEW_BOX;
  return (
    <svg
      className="radar"
      role="img"
      aria-label={description}
      viewBox={viewBox}
      width={layout?.width}
      style={layout && { fontSize: `${layout.fontSize}px` }}
    >
      <RadarPlot values={values} radius={layout?.radius ?? UNLABELED_RADIUS} />
      {layout?.labels.map((label, index) => (
        <AxisLabel key={index} label={label} lineHeight={layout.lineHeight} />
      ))}
    </svg>
  );
}

export function MiniRadar({ values }: { values: RadarValues }): VNode {
  return (
    <svg className="radar radar-mini" aria-hidden="true" viewBox={UNLABELED_VIEW_BOX}>
      <path className="radar-outline" d={buildPolygonPath(getRingPoints(values.length, UNLABELED_RADIUS))} />
      <path className="radar-series" d={buildPolygonPath(getValuePoints(values, UNLABELED_RADIUS))} />
    </svg>
  );
}
