import { memo, type ReactNode } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { ICONS } from '../../constants/icons';
import { COLORS, type Color } from '../../constants/theme';

export type IconName = keyof typeof ICONS;

const parsed = new Map<IconName, JsxAST | null>();
const KEEPS_ITS_SIZE = { flexShrink: 0 };

function drawingOf(name: IconName): JsxAST | null {
  const drawing = parsed.get(name) ?? parse(`<svg viewBox="0 0 512 512">${ICONS[name].body}</svg>`);
  parsed.set(name, drawing);
  return drawing;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'ink-soft',
}: {
  name: IconName;
  size?: number;
  color?: Color;
}): ReactNode {
  return (
    <SvgAst
      ast={drawingOf(name)}
      override={{
        width: size,
        height: size,
        color: COLORS[color],
        style: KEEPS_ITS_SIZE,
        'aria-hidden': true,
      }}
    />
  );
});
