import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, text }: { icon: IconName; text: string }) {
  const theme = useTheme();
  return (
    <View style={{ alignItems: 'center', gap: 12, padding: 32 }}>
      <Icon name={icon} size={64} color={theme.muted} />
      <Text kind="title" style={{ textAlign: 'center' }}>
        {text}
      </Text>
    </View>
  );
}
