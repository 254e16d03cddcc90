import type { RadarLayout } from '@rankshape/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../AppText';
import { RadarGrid } from './RadarGrid';

export const RADAR_MARKER_RADIUS = 4;

interface RadarFrameProps {
  layout: RadarLayout;
  isOnGradient: boolean;
  /** `RadarPolygon` elements. */
  children: ReactNode;
}

/** The parts of a chart that do not depend on the values: the grid and the axis labels. */
export function RadarFrame({ layout, isOnGradient, children }: RadarFrameProps): ReactElement {
  const { width, height, centerY, radius, labels, fontSize, lineHeight } = layout;
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height} viewBox={`${-width / 2} ${-centerY} ${width} ${height}`}>
        <RadarGrid axisCount={labels.length} radius={radius} isOnGradient={isOnGradient} hasInnerLines />
        {children}
      </Svg>
      {labels.map((label, axisIndex) => (
        <AppText
          key={axisIndex}
          variant="captionStrong"
          color={isOnGradient ? 'onGradientSecondary' : 'textSecondary'}
          allowFontScaling={false}
          style={[
            styles.label,
            {
              left: width / 2 + label.left,
              top: centerY + label.top,
              width: label.width,
              textAlign: label.textAlign,
              fontSize,
              lineHeight,
            },
          ]}
        >
          {label.lines.join('\n')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' }, label: { position: 'absolute' } });
