import { getAxisPoint } from './radarGeometry';
import { estimateTextWidth } from './textWidth';

export interface RadarConstraints {
  width: number;
  maxHeight: number;
  fontSize: number;
}

interface LabelText {
  lines: string[];
  width: number;
  height: number;
}

/** A label's bounding box. `left` and `top` are relative to the chart's center. */
export interface RadarLabel extends LabelText {
  left: number;
  top: number;
  textAlign: 'left' | 'center' | 'right';
}

export interface RadarLayout {
  radius: number;
  width: number;
  height: number;
  /** The center's distance from the top edge. Horizontally the chart is centered. */
  centerY: number;
  fontSize: number;
  lineHeight: number;
  labels: RadarLabel[];
  /** Whether the labels are axis numbers, in which case the caller numbers its rows or shows a legend. */
  isNumbered: boolean;
}

const LABEL_GAP = 8;
const LINE_HEIGHT_RATIO = 1.25;
const MIN_DIAMETER_FRACTION = 0.45;
/** An axis whose unit vector has a smaller x component is vertical. */
const VERTICAL_TOLERANCE = 0.01;

function measureLines(lines: string[], fontSize: number): LabelText {
  const width = Math.max(...lines.map((line) => estimateTextWidth(line, fontSize)));
  return { lines, width, height: lines.length * fontSize * LINE_HEIGHT_RATIO };
}

/** Keeps `name` on one line if it fits `maxWidth`, and otherwise takes the narrowest split into two lines. */
function wrapName(name: string, maxWidth: number, fontSize: number): LabelText {
  let narrowestText = measureLines([name], fontSize);
  if (narrowestText.width <= maxWidth) return narrowestText;
  const words = name.split(' ');
  for (let wordCount = 1; wordCount < words.length; wordCount++) {
    const text = measureLines(
      [words.slice(0, wordCount).join(' '), words.slice(wordCount).join(' ')],
      fontSize,
    );
    if (text.width < narrowestText.width) narrowestText = text;
  }
  return narrowestText;
}

function positionLabel(
  name: string,
  axisIndex: number,
  axisCount: number,
  radius: number,
  constraints: RadarConstraints,
): RadarLabel {
  const direction = getAxisPoint(axisIndex, axisCount, 1);
  const anchor = getAxisPoint(axisIndex, axisCount, radius + LABEL_GAP);
  if (Math.abs(direction.x) < VERTICAL_TOLERANCE) {
    const text = wrapName(name, constraints.width, constraints.fontSize);
    const top = direction.y < 0 ? anchor.y - text.height : anchor.y;
    return { ...text, left: -text.width / 2, top, textAlign: 'center' };
  }
  const text = wrapName(name, constraints.width / 2 - Math.abs(anchor.x), constraints.fontSize);
  // The cube keeps a label beside its vertex, and shifts it outward only on a nearly vertical axis.
  const top = anchor.y - (text.height * (1 - direction.y ** 3)) / 2;
  return direction.x > 0
    ? { ...text, left: anchor.x, top, textAlign: 'left' }
    : { ...text, left: anchor.x - text.width, top, textAlign: 'right' };
}

function buildLayout(names: string[], radius: number, constraints: RadarConstraints): RadarLayout {
  const labels = names.map((name, axisIndex) =>
    positionLabel(name, axisIndex, names.length, radius, constraints),
  );
  const top = Math.min(...labels.map((label) => label.top));
  const bottom = Math.max(...labels.map((label) => label.top + label.height));
  const { width, fontSize } = constraints;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return {
    radius,
    width,
    height: bottom - top,
    centerY: -top,
    fontSize,
    lineHeight,
    labels,
    isNumbered: false,
  };
}

function isOverlapping(first: RadarLabel, second: RadarLabel): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function isLegible({ labels, height }: RadarLayout, { width, maxHeight }: RadarConstraints): boolean {
  const isInBounds = labels.every(
    (label) => label.left >= -width / 2 && label.left + label.width <= width / 2,
  );
  const hasOverlap = labels.some((label, index) =>
    labels.slice(index + 1).some((other) => isOverlapping(label, other)),
  );
  return height <= maxHeight && isInBounds && !hasOverlap;
}

/**
 * Returns the largest chart whose labels neither clip nor overlap. The axes are numbered when `axisNames`
 * would shrink the diameter below 45% of the width.
 */
export function computeRadarLayout(axisNames: string[], constraints: RadarConstraints): RadarLayout {
  const { width, maxHeight, fontSize } = constraints;
  const widestNumber = measureLines(['00'], fontSize);
  const maxRadius =
    Math.floor(Math.min(width / 2 - widestNumber.width, maxHeight / 2 - widestNumber.height)) - LABEL_GAP;
  const minRadius = Math.min(maxRadius, (width * MIN_DIAMETER_FRACTION) / 2);
  for (let radius = maxRadius; radius >= minRadius; radius--) {
    const layout = buildLayout(axisNames, radius, constraints);
    if (isLegible(layout, constraints)) return layout;
  }
  const axisNumbers = axisNames.map((_, axisIndex) => String(axisIndex + 1));
  return { ...buildLayout(axisNumbers, maxRadius, constraints), isNumbered: true };
}
