import { computeRadarLayout, type Category, type RadarLayout } from '@rankshape/core';
import { useEffect, useMemo, useState } from 'preact/hooks';

/** Must equal the breakpoint in StepLayout.css. */
const WIDE_LAYOUT_QUERY = '(min-width: 960px)';
const MAX_CHART_WIDTH = 416;
const HORIZONTAL_PADDING = 32;
const MIN_CHART_HEIGHT = 150;

interface Viewport {
  width: number;
  height: number;
  isWide: boolean;
}

function measureViewport(): Viewport {
  // Unlike innerWidth and innerHeight, these do not change with pinch zoom or a collapsing address bar.
  const { clientWidth, clientHeight } = document.documentElement;
  return { width: clientWidth, height: clientHeight, isWide: matchMedia(WIDE_LAYOUT_QUERY).matches };
}

function computeSizedLayout(categories: Category[], viewport: Viewport): RadarLayout {
  const width = Math.min(MAX_CHART_WIDTH, viewport.width - HORIZONTAL_PADDING);
  const maxHeight = Math.max(MIN_CHART_HEIGHT, viewport.height * (viewport.isWide ? 0.42 : 0.28));
  const fontSize = viewport.isWide ? 13 : 12;
  const names = categories.map((category) => category.name);
  return computeRadarLayout(names, { width, maxHeight, fontSize });
}

/** Returns the layout of a labeled chart that fits the step header at the current viewport size. */
export function useRadarLayout(categories: Category[]): { layout: RadarLayout; isWide: boolean } {
  const [viewport, setViewport] = useState(measureViewport);

  useEffect(() => {
    const handleResize = (): void => setViewport(measureViewport());
    window.addEventListener('resize', handleResize);
    return () => window.removeEventListener('resize', handleResize);
  }, []);

  const layout = useMemo(() => computeSizedLayout(categories, viewport), [categories, viewport]);
  return { layout, isWide: viewport.isWide };
}
