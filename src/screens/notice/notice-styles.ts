/** How a posted notice can look. These go to the TV, so they do not follow the phone's theme. */
export const NOTICE_STYLES = {
  Chalk: { ground: '#1D2B26', ink: '#F7F3E8', trim: '#C9B27C', decor: 'frame', weight: '600' },
  Sunny: { ground: '#FFD43B', ink: '#1B1B1B', trim: '#1B1B1B', decor: 'rules', weight: '800' },
  Alert: { ground: '#C01823', ink: '#FFFFFF', trim: '#FFFFFF', decor: 'frame', weight: '800' },
  Paper: { ground: '#FAF8F3', ink: '#14294B', trim: '#0A5FD1', decor: 'rules', weight: '500' },
} as const;

export type NoticeStyleName = keyof typeof NOTICE_STYLES;
