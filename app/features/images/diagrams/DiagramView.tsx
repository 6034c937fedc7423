import { memo, type ReactNode } from 'react';
import { G, Svg } from 'react-native-svg';

import type { Diagram } from './parseDiagram';

interface DiagramViewProps {
  diagram: Diagram;
  /** An SVG transform list, in the diagram's user units. */
  transform?: string;
}

/** Fills its parent, with the diagram fitted and centred. */
export const DiagramView = memo(function DiagramView({
  diagram: { ast, viewBox },
  transform,
}: DiagramViewProps): ReactNode {
  // `Svg` would apply the root's `style` to its native view, so a group takes these attributes.
  const { x, y, width, height, viewBox: viewBoxText, ...presentation } = ast.props;
  return (
    <Svg
      testID="diagram"
      width="100%"
      height="100%"
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      preserveAspectRatio="xMidYMid meet"
    >
      <G {...presentation} transform={transform}>
        {ast.children}
      </G>
    </Svg>
  );
});
