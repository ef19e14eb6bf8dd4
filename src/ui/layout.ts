import { StyleSheet } from 'react-native';

import { SPACE } from './theme';

/** The few arrangements that screens are made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: SPACE.sm },
  tightStack: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  spread: { justifyContent: 'space-between' },
});
