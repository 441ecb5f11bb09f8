import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';

/** An issuer's text, in which web addresses open. */
export function LinkedText({ text }: { text: string }) {
  const theme = useTheme();
  return (
    <Text selectable>
      {tokenize(text).map((token, at) =>
        token.isLink && /^https?:/.test(token.toHref('https')) ? (
          <Text
            key={at}
            role="link"
            color={theme.accent}
            style={{ textDecorationLine: 'underline' }}
            onPress={() => void openURL(token.toHref('https'))}
          >
            {token.toString()}
          </Text>
        ) : (
          token.toString()
        ),
      )}
    </Text>
  );
}
