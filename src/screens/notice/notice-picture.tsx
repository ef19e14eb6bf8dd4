import { type ReactNode, type Ref, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { NOTICE_SIZE_PX, type Orientation } from '../../model/notice';
import { layout } from '../../ui/layout';
import { TvFrame } from '../../ui/tv-frame';
import { FittedText } from './fitted-text';
import { NOTICE_STYLES, type NoticeStyleName } from './notice-styles';

// In pixels of the finished picture. The margin keeps the text clear of a TV's overscan.
const TEXT_MARGIN_PX = 130;
const TRIM_INSET_PX = 64;
const TRIM_WIDTH_PX = 10;
const FRAME_RADIUS_PX = 36;

type Props = { ref: Ref<View>; text: string; styleName: NoticeStyleName; orientation: Orientation };

/** The notice, laid out at full HD and only shown smaller, so the preview is what gets captured. */
export function NoticePicture({ ref, text, styleName, orientation }: Props): ReactNode {
  const [shownWidth, setShownWidth] = useState(0);
  const { ground, ink, trim, decor, weight } = NOTICE_STYLES[styleName];
  const points = (px: number): number => px / PixelRatio.get();
  const width = points(NOTICE_SIZE_PX[orientation].width);
  const height = points(NOTICE_SIZE_PX[orientation].height);
  const margins = points(2 * TEXT_MARGIN_PX);
  const line = points(TRIM_WIDTH_PX);

  return (
    <TvFrame isPortrait={orientation === 'portrait'}>
      <View
        style={[StyleSheet.absoluteFill, layout.center]}
        onLayout={(event) => setShownWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ width, height, transform: [{ scale: shownWidth / width }] }}>
          <View
            ref={ref}
            collapsable={false}
            style={[layout.fill, layout.center, { backgroundColor: ground }]}
          >
            <View
              style={[
                StyleSheet.absoluteFill,
                { margin: points(TRIM_INSET_PX), borderColor: trim },
                decor === 'frame'
                  ? { borderWidth: line, borderRadius: points(FRAME_RADIUS_PX) }
                  : { borderTopWidth: line, borderBottomWidth: line },
              ]}
            />
            <FittedText
              key={`${styleName} ${orientation} ${text}`}
              text={text}
              box={{ width: width - margins, height: height - margins }}
              style={{ color: ink, fontWeight: weight }}
            />
          </View>
        </View>
      </View>
    </TvFrame>
  );
}
