export const shareText = (text: string): Promise<'shared' | 'copied'> =>
  'share' in window.navigator
    ? navigator.share({ text }).then(() => 'shared')
    : navigator.clipboard.writeText(text).then(() => 'copied');
