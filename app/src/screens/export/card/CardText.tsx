import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { LINE_HEIGHT_RATIO, type FittedName } from '../../../export/fitText';

const DETAIL_FONT_SCALE = 0.8;
const NO_BREAK_SPACE = '\u00A0';

/** Text whose size does not follow the system setting. `variant` selects the weight. */
export function CardText({
  fontSize,
  style,
  ...textProps
}: AppTextProps & { fontSize: number }): ReactElement {
  return (
    <AppText
      variant="label"
      color="onGradient"
      {...textProps}
      allowFontScaling={false}
      // `fitText` assumes greedy wrapping, which is not Android's default.
      textBreakStrategy="simple"
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
    />
  );
}

interface CardNameProps {
  name: FittedName;
  textAlign?: 'left' | 'center';
}

export function CardName({ name, textAlign = 'left' }: CardNameProps): ReactElement {
  const { text, detail, fontSize } = name;
  return (
    <CardText fontSize={fontSize} style={{ textAlign }}>
      {text}
      {detail !== '' && (
        <CardText
          variant="body"
          color="onGradientSecondary"
          fontSize={fontSize * DETAIL_FONT_SCALE}
          style={{ lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {`  ${detail.replaceAll(' ', NO_BREAK_SPACE)}`}
        </CardText>
      )}
    </CardText>
  );
}
