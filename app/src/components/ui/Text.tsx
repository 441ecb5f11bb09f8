import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE } from '../../theme/fonts';
import { useTheme } from '../../theme/theme';

export function Text({ kind = 'body', color, style, ...props }: TextProps & { kind?: keyof typeof TYPE; color?: string }) {
  const theme = useTheme();
  return <NativeText {...props} style={[TYPE[kind], { color: color ?? (kind === 'meta' ? theme.muted : theme.text) }, style]} />;
}
