import { type ReactNode, useState } from 'react';
import { Text, type TextStyle } from 'react-native';

import { largestFontSize, NOTICE_LINE_HEIGHT_EM } from '../../model/notice';
import { type Size } from '../../model/upload';

const SHRINK_FACTOR = 0.9;

type Props = { text: string; box: Size; style: TextStyle };

/** Shrinks until the text, as the phone really sets it, fits the box. A new key starts it over. */
export function FittedText({ text, box, style }: Props): ReactNode {
  const [fontSize, setFontSize] = useState(() => largestFontSize(text, box));
  return (
    <Text
      // Text that overflows is reported at its parent's height, so each size is measured anew.
      key={fontSize}
      allowFontScaling={false}
      style={[
        style,
        {
          width: box.width,
          fontSize,
          lineHeight: fontSize * NOTICE_LINE_HEIGHT_EM,
          textAlign: 'center',
        },
      ]}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > box.height) setFontSize(fontSize * SHRINK_FACTOR);
      }}
    >
      {text}
    </Text>
  );
}
