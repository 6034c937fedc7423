import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

import { DiagramView } from '../diagrams/DiagramView';
import type { Diagram } from '../diagrams/parseDiagram';
import type { Zoom, ZoomBounds } from './zoom';

interface DiagramDetailProps {
  diagram: Diagram;
  zoom: Zoom;
  bounds: ZoomBounds;
}

/** Expresses `zoom` as an SVG transform in the diagram's user units. */
function getSvgTransform({ diagram: { viewBox }, zoom, bounds }: DiagramDetailProps): string {
  const unitsPerPoint = viewBox.width / bounds.fittedSize.width;
  const x = (viewBox.x + viewBox.width / 2) * (1 - zoom.scale) + zoom.x * unitsPerPoint;
  const y = (viewBox.y + viewBox.height / 2) * (1 - zoom.scale) + zoom.y * unitsPerPoint;
  return `matrix(${zoom.scale} 0 0 ${zoom.scale} ${x} ${y})`;
}

/**
 * Covers the part of a zoomed diagram that is visible at `zoom` with a sharp copy.
 *
 * react-native-svg rasterises at the size of its view, so a scaled view is blurred, and a view of
 * four times the size exceeds Android's bitmap limit. This view has the viewport's size and undoes
 * the transform of its parent, the zoomed frame, so its pixels map one to one onto the screen's.
 */
export function DiagramDetail(props: DiagramDetailProps): ReactNode {
  const colors = useThemeColors();
  const { diagram, zoom } = props;
  const { fittedSize, viewportSize } = props.bounds;
  return (
    <View
      style={{
        ...viewportSize,
        position: 'absolute',
        left: (fittedSize.width - viewportSize.width) / 2,
        top: (fittedSize.height - viewportSize.height) / 2,
        backgroundColor: colors.imageBackground,
        transform: [{ scale: 1 / zoom.scale }, { translateX: -zoom.x }, { translateY: -zoom.y }],
      }}
    >
      <DiagramView diagram={diagram} transform={getSvgTransform(props)} />
    </View>
  );
}
